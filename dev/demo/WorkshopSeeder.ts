import { v4 as createUuid } from 'uuid';

import { createApi, readData, type Api, type Tokens } from '../../src/services/api/client';
import { CATALOG_KINDS } from '../../src/services/api/kinds';
import type { WorkshopInput } from '../../src/services/api/records';
import { type CatalogLists, createCatalog } from '../createCatalog';
import {
  buildProject,
  type BuiltProject,
  type ProjectPlan,
  type WorkshopData,
} from './buildProject';
import { addDemoPrices, DEMO_SETTINGS } from './demoCatalog';
import { DEMO_PROJECTS } from './demoProjects';
import type { Login } from './login';

const CATALOG_PATHS = {
  systems: '/catalog/systems',
  profiles: '/catalog/profiles',
  glassTypes: '/catalog/glass-types',
  accessories: '/catalog/accessories',
  accessorySets: '/catalog/accessory-sets',
  models: '/models',
} as const;

/** Creates an account and returns an API client that is signed in to it. */
export async function signUp(apiUrl: string, login: Login): Promise<Api> {
  let tokens: Tokens | null = null;
  const api = createApi(
    { apiUrl, fetch },
    {
      getTokens: () => tokens,
      onRefreshed: (newTokens) => (tokens = newTokens),
      onRefused: async () => void (tokens = null),
    },
  );
  const { token, refreshToken, account } = await readData(
    api.POST('/auth/signup', { body: login }),
  );
  tokens = { accountId: account.id, token, refreshToken };
  return api;
}

function toWriteBody<T>(records: T[]): { records: (T & { baseRevision: null })[] } {
  return { records: records.map((record) => ({ ...record, baseRevision: null })) };
}

/** Fills a workshop through the HTTP API, as its owner. */
export class WorkshopSeeder {
  private modelIdsByKey: Record<string, string> = {};

  private constructor(
    readonly api: Api,
    readonly login: Login,
  ) {}

  /** Creates an account with an empty workshop. */
  static async create(apiUrl: string, login: Login): Promise<WorkshopSeeder> {
    const api = await signUp(apiUrl, login);
    const { name, kerfMm } = DEMO_SETTINGS;
    await api.POST('/workshops', { body: { name, kerfMm } });
    return new WorkshopSeeder(api, login);
  }

  async fetchData(): Promise<WorkshopData> {
    const query = { sinceRevision: 0, scope: 'index' } as const;
    const page = await readData(this.api.GET('/sync', { params: { query } }));
    if (!page.workshop || page.nextCursor)
      throw new Error('The index does not fit one /sync page.');
    const catalog = createCatalog(page);
    return { workshop: page.workshop, catalog, modelIdsByKey: this.modelIdsByKey };
  }

  async saveSettings(settings: Partial<WorkshopInput>): Promise<void> {
    const { workshop } = await this.fetchData();
    await this.api.PUT('/workshop/settings', { body: toWriteBody([{ ...workshop, ...settings }]) });
  }

  /** A `DoorPlan` names each of these models by its name. */
  async saveCatalog(records: Partial<CatalogLists>): Promise<void> {
    for (const kind of CATALOG_KINDS) {
      const body = toWriteBody<object>(records[kind] ?? []);
      // The path and the records vary together, which the client's types cannot express.
      if (body.records.length > 0) await this.api.PUT(CATALOG_PATHS[kind], { body: body as never });
    }
    for (const { id, name } of records.models ?? []) this.modelIdsByKey[name] = id;
  }

  /** Resolves with the system's id. A `DoorPlan` names its models by their library keys. */
  async importSystem(key: string, { hasPrices = true } = {}): Promise<string> {
    const params = { path: { key }, query: { language: 'vi' } } as const;
    const { file, modelIdsByKey } = await readData(
      this.api.GET('/library/systems/{key}', { params }),
    );
    const body = { systemId: createUuid(), file: hasPrices ? addDemoPrices(file) : file };
    const { recordIds } = await readData(this.api.POST('/library/imports', { body }));
    for (const [modelKey, id] of Object.entries(modelIdsByKey)) {
      this.modelIdsByKey[modelKey] = recordIds[id] ?? id;
    }
    return body.systemId;
  }

  async saveProject(plan: ProjectPlan): Promise<BuiltProject> {
    return this.saveBuiltProject(await buildProject(await this.fetchData(), plan));
  }

  async saveBuiltProject({ project, doors }: BuiltProject): Promise<BuiltProject> {
    await this.api.PUT('/projects', { body: toWriteBody([project]) });
    if (doors.length > 0) {
      const params = { path: { projectId: project.id } };
      await this.api.PUT('/projects/{projectId}/doors', { params, body: toWriteBody(doors) });
    }
    return { project, doors };
  }

  /** Adds the demo settings, two systems and the demo projects, and resolves with the projects. */
  async saveDemo(): Promise<BuiltProject[]> {
    await this.saveSettings(DEMO_SETTINGS);
    await this.importSystem('sunny-plast-sliding');
    // Imported last, so that the model keys that both systems have name Xingfa's models.
    await this.importSystem('xingfa-55');
    const projects: BuiltProject[] = [];
    for (const plan of DEMO_PROJECTS) projects.push(await this.saveProject(plan));
    return projects;
  }
}
