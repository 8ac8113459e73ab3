import type {
  AccessoryInput,
  AccessorySetInput,
  DoorModelInput,
  GlassTypeInput,
  ProfileInput,
  ProfileSystemInput,
} from '../api/records';
import type { Catalog } from '../calculation/catalog';

export const SYSTEM_FILE_FORMAT = 'cuachuan-system';
export const SYSTEM_FILE_VERSION = 1;

/** One system with everything that its models need. Its ids have meaning only inside the file. */
export interface SystemFile {
  format: typeof SYSTEM_FILE_FORMAT;
  version: typeof SYSTEM_FILE_VERSION;
  system: ProfileSystemInput;
  profiles: ProfileInput[];
  glassTypes: GlassTypeInput[];
  accessories: AccessoryInput[];
  accessorySets: AccessorySetInput[];
  models: DoorModelInput[];
}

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
