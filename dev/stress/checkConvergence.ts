import { isDeepStrictEqual } from 'node:util';

import { readData, type Api } from '../../src/services/api/client';
import type { AnyRecord } from '../../src/services/api/kinds';
import type { TestDevice } from '../testing/TestDevice';

/** Reads the collections directly, so that a fault in pulling cannot hide itself. */
export async function fetchServerRecords(api: Api): Promise<AnyRecord[]> {
  const { records: projects } = await readData(api.GET('/projects'));
  const records: AnyRecord[] = [
    ...projects,
    ...(await readData(api.GET('/catalog/profiles'))).records,
  ];
  for (const { id: projectId } of projects) {
    const params = { path: { projectId } };
    records.push(...(await readData(api.GET('/projects/{projectId}/doors', { params }))).records);
  }
  return records;
}

function listShownRecords(device: TestDevice): AnyRecord[] {
  const { selectProjects, selectCatalog } = device.runtime.selectors;
  const projects = selectProjects(device.state);
  return [
    ...projects,
    ...Object.values(selectCatalog(device.state).profiles),
    ...projects.flatMap(({ id }) => device.getDoors(id) ?? []),
  ];
}

export function checkConvergence(
  device: TestDevice,
  name: string,
  serverRecords: AnyRecord[],
): string[] {
  const shown = new Map(listShownRecords(device).map((record) => [record.id, record]));
  const stored = new Map(serverRecords.map((record) => [record.id, record]));
  return [...new Set([...shown.keys(), ...stored.keys()])]
    .filter((id) => !isDeepStrictEqual(shown.get(id), stored.get(id)))
    .map(
      (id) =>
        `Not converged: ${name} shows ${JSON.stringify(shown.get(id))}, expected ${JSON.stringify(stored.get(id))}.`,
    );
}
