import type { Services } from '../src/services/device/services';
import { buildDemoWorkshop } from './demo/buildDemoWorkshop';
import { buildProject } from './demo/buildProject';
import { DEMO_PROJECTS } from './demo/demoProjects';
import { DEMO_LOGIN } from './demo/login';
import { createFakeApi, type FakeApi, type FakeApiSwitches } from './fakeApi/createFakeApi';
import { seedWorkshop } from './fakeApi/seedWorkshop';
import { createLibraryRoutes } from './library/createLibraryRoutes';
import type { ExpandedLibrary } from './library/loadLibrary';
import { createMemoryStorage } from './testing/memoryStorage';

async function loadDemoWorkshop(fakeApi: FakeApi, libraryUrl: string): Promise<void> {
  const library: ExpandedLibrary = await (await fetch(libraryUrl)).json();
  const system = library['xingfa-55'];
  if (!system) throw new Error(`${libraryUrl} has no system "xingfa-55".`);
  Object.assign(fakeApi.routes, createLibraryRoutes(fakeApi.database, library));

  const data = buildDemoWorkshop(system);
  const projects = await Promise.all(DEMO_PROJECTS.map((plan) => buildProject(data, plan)));
  seedWorkshop(fakeApi, [DEMO_LOGIN], {
    ...Object.fromEntries(
      Object.entries(data.catalog).map(([kind, table]) => [kind, Object.values(table)]),
    ),
    workshop: data.workshop,
    projects: projects.map(({ project }) => project),
    doors: projects.flatMap(({ doors }) => doors),
  });
}

/** Replaces the server with the fake API. A reload resets it, so storage is in memory too. */
export function withFakeApi(
  services: Services,
  switches: FakeApiSwitches,
  libraryUrl: string,
): Services {
  const fakeApi = createFakeApi(switches);
  const demoLoaded = loadDemoWorkshop(fakeApi, libraryUrl);
  // The JavaScript console changes the switches while the app runs.
  Object.assign(globalThis, { fakeApi });
  return {
    ...services,
    apiUrl: fakeApi.apiUrl,
    fetch: (request) => demoLoaded.then(() => fakeApi.fetch(request)),
    openSocket: fakeApi.openSocket,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
  };
}
