import {
  getProjectId,
  isCatalogKind,
  type EditableKind,
  type InputByKind,
  type RecordByKind,
} from '../../src/services/api/kinds';
import { getReferencedIds } from '../../src/services/sync/references';
import type { FakeDatabase } from './FakeDatabase';
import type { FakeWorkshop, Row } from './FakeWorkshop';
import { FakeApiError, type FakeRequest, type Routes } from './http';

interface CollectionHandlers<K extends EditableKind> {
  get: (request: FakeRequest) => { revision: number; records: RecordByKind[K][] };
  put: (request: FakeRequest<{ records: InputByKind[K][] }>) => {
    revision: number;
    records: RecordByKind[K][];
    conflicts: never[];
  };
}

export function checkProjectIsLive(workshop: FakeWorkshop, projectId: string): void {
  if (workshop.getRow(projectId).isDeleted) throw new FakeApiError(409, 'deleted');
}

/** Returns the row of `id`, and the profiles and models that go with it when it is a system. */
function listCascadingRows(workshop: FakeWorkshop, id: string): Row[] {
  return [...workshop.rows.values()].filter(
    ({ record }) => record.id === id || ('systemId' in record && record.systemId === id),
  );
}

function isInUse(workshop: FakeWorkshop, cascadingRows: Row[]): boolean {
  const ids = new Set(cascadingRows.map(({ record }) => record.id));
  const doors = workshop.list('doors').filter((door) => workshop.find('projects', door.projectId));
  return [...workshop.list('models'), ...workshop.list('accessorySets'), ...doors].some(
    (record) => !ids.has(record.id) && getReferencedIds(record).some((id) => ids.has(id)),
  );
}

function setDeleted(workshop: FakeWorkshop, id: string, isDeleted: boolean): { revision: number } {
  const { kind, record } = workshop.getRow(id);
  const projectId = getProjectId(record);
  const cascadingRows = listCascadingRows(workshop, id);
  if (projectId !== null) checkProjectIsLive(workshop, projectId);
  if (isDeleted && isCatalogKind(kind) && isInUse(workshop, cascadingRows)) {
    throw new FakeApiError(409, 'in_use');
  }

  workshop.revision += 1;
  for (const row of cascadingRows) workshop.stamp(row.record.id, {}, isDeleted);
  if (projectId !== null) workshop.summarizeProjects([projectId]);
  for (const row of workshop.rows.values()) {
    if (!isDeleted && getProjectId(row.record) === id)
      workshop.stamp(row.record.id, {}, row.isDeleted);
  }
  return { revision: workshop.revision };
}

export function createCollectionRoutes(database: FakeDatabase): Routes {
  function createHandlers<K extends EditableKind>(kind: K): CollectionHandlers<K> {
    return {
      get({ token, params }) {
        const workshop = database.getWorkshop(token);
        const records = workshop.list(kind, params.projectId || undefined);
        return { revision: workshop.revision, records };
      },
      put({ token, params, body }) {
        const workshop = database.getWorkshop(token);
        if (params.projectId) checkProjectIsLive(workshop, params.projectId);
        if (body.records.some(({ id }) => workshop.rows.get(id)?.isDeleted)) {
          throw new FakeApiError(409, 'deleted');
        }
        const records = workshop.save(kind, body.records);
        return { revision: workshop.revision, records, conflicts: [] };
      },
    };
  }

  const deletion = {
    delete: ({ token, params }: FakeRequest) =>
      setDeleted(database.getWorkshop(token), params.id, true),
  };
  const restoration = {
    post: ({ token, params }: FakeRequest) =>
      setDeleted(database.getWorkshop(token), params.id, false),
  };

  return {
    '/workshop/settings': createHandlers('workshop'),
    '/catalog/systems': createHandlers('systems'),
    '/catalog/systems/{id}': deletion,
    '/catalog/systems/{id}/restore': restoration,
    '/catalog/profiles': createHandlers('profiles'),
    '/catalog/profiles/{id}': deletion,
    '/catalog/profiles/{id}/restore': restoration,
    '/catalog/glass-types': createHandlers('glassTypes'),
    '/catalog/glass-types/{id}': deletion,
    '/catalog/glass-types/{id}/restore': restoration,
    '/catalog/accessories': createHandlers('accessories'),
    '/catalog/accessories/{id}': deletion,
    '/catalog/accessories/{id}/restore': restoration,
    '/catalog/accessory-sets': createHandlers('accessorySets'),
    '/catalog/accessory-sets/{id}': deletion,
    '/catalog/accessory-sets/{id}/restore': restoration,
    '/models': createHandlers('models'),
    '/models/{id}': deletion,
    '/models/{id}/restore': restoration,
    '/projects': createHandlers('projects'),
    '/projects/{id}': deletion,
    '/projects/{id}/restore': restoration,
    '/projects/{projectId}/doors': createHandlers('doors'),
    '/projects/{projectId}/doors/{id}': deletion,
    '/projects/{projectId}/doors/{id}/restore': restoration,
  };
}
