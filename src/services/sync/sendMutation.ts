/** Maps a mutation to its REST route. */
import { readData, type Api } from '../api/client';
import type { AnyInput, AnyRecord } from '../api/kinds';
import type {
  DeletionOperation,
  Mutation,
  SaveOperation,
  WriteBackOperation,
} from '../store/mutations';
import type { WorkspaceContext } from './context';

export interface Reply {
  revision: number;
  records?: AnyRecord[];
  conflicts?: { id: string; winner: 'sent' | 'stored'; sent: AnyInput; stored: AnyInput }[];
}

type Call = Promise<{ data?: Reply; response: Response }>;
type Headers = Record<string, string>;

const DELETABLE_PATHS = {
  systems: '/catalog/systems/{id}',
  profiles: '/catalog/profiles/{id}',
  glassTypes: '/catalog/glass-types/{id}',
  accessories: '/catalog/accessories/{id}',
  accessorySets: '/catalog/accessory-sets/{id}',
  models: '/models/{id}',
  projects: '/projects/{id}',
} as const;

function sendSave(api: Api, { kind, records, projectId }: SaveOperation, headers: Headers): Call {
  const params = { path: { projectId: projectId ?? '' } };
  switch (kind) {
    case 'workshop':
      return api.PUT('/workshop/settings', { headers, body: { records } });
    case 'systems':
      return api.PUT('/catalog/systems', { headers, body: { records } });
    case 'profiles':
      return api.PUT('/catalog/profiles', { headers, body: { records } });
    case 'glassTypes':
      return api.PUT('/catalog/glass-types', { headers, body: { records } });
    case 'accessories':
      return api.PUT('/catalog/accessories', { headers, body: { records } });
    case 'accessorySets':
      return api.PUT('/catalog/accessory-sets', { headers, body: { records } });
    case 'models':
      return api.PUT('/models', { headers, body: { records } });
    case 'projects':
      return api.PUT('/projects', { headers, body: { records } });
    case 'doors':
      return api.PUT('/projects/{projectId}/doors', { headers, params, body: { records } });
    case 'cutPlans':
      return api.POST('/projects/{projectId}/cutplan', { headers, params, body: { records } });
    case 'cutMarks':
      return api.PUT('/projects/{projectId}/cut-marks', { headers, params, body: { records } });
    case 'quoteRevisions':
      return api.POST('/projects/{projectId}/quote-revisions', {
        headers,
        params,
        body: { records },
      });
  }
}

function sendWriteBack(api: Api, operation: WriteBackOperation, headers: Headers): Call {
  const { type, records, projectId } = operation;
  const params = { path: { projectId } };
  return type === 'saveResults'
    ? api.PUT('/projects/{projectId}/door-results', { headers, params, body: { records } })
    : api.PUT('/projects/{projectId}/door-prices', { headers, params, body: { records } });
}

function sendDeletion(api: Api, operation: DeletionOperation, headers: Headers): Call {
  const { type, kind, recordId: id, projectId } = operation;
  if (kind === 'doors') {
    const options = { headers, params: { path: { projectId: projectId ?? '', id } } };
    return type === 'delete'
      ? api.DELETE('/projects/{projectId}/doors/{id}', options)
      : api.POST('/projects/{projectId}/doors/{id}/restore', options);
  }
  const options = { headers, params: { path: { id } } };
  return type === 'delete'
    ? api.DELETE(DELETABLE_PATHS[kind], options)
    : api.POST(`${DELETABLE_PATHS[kind]}/restore`, options);
}

export function sendMutation(
  { api, services, workshopId }: WorkspaceContext,
  mutation: Mutation,
): Promise<Reply> {
  const { operation } = mutation;
  const headers = {
    'X-Workshop-Id': workshopId,
    'X-Mutation-Id': mutation.id,
    'X-Device-Id': mutation.deviceId,
    'X-Edited-At': mutation.editedAt,
    'X-Sent-At': new Date(services.getTimeMs()).toISOString(),
  };
  switch (operation.type) {
    case 'save':
      return readData(sendSave(api, operation, headers));
    case 'saveResults':
    case 'savePrices':
      return readData(sendWriteBack(api, operation, headers));
    case 'delete':
    case 'restore':
      return readData(sendDeletion(api, operation, headers));
  }
}
