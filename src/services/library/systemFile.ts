import type { components } from '../api/schema';
import type { Catalog } from '../calculation/catalog';

export const SYSTEM_FILE_FORMAT = 'cuachuan-system';
export const SYSTEM_FILE_VERSION = 1;

export type SystemFile = components['schemas']['SystemFile'];
export type ImportPreview = components['schemas']['ImportPreview'];

function indexById<T extends { id: string }>(records: T[]): Record<string, T> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

export function createFileCatalog(file: SystemFile): Catalog {
  return {
    systems: indexById([file.system]),
    profiles: indexById(file.profiles),
    glassTypes: indexById(file.glassTypes),
    accessories: indexById(file.accessories),
    accessorySets: indexById(file.accessorySets),
    models: indexById(file.models),
  };
}
