import type {
  AccessoryInput,
  AccessorySetInput,
  DoorModelInput,
  GlassTypeInput,
  ProfileInput,
  ProfileSystemInput,
} from '../api/records';

/** A workshop's catalog records by id, inactive ones included. */
export interface Catalog {
  systems: Readonly<Record<string, ProfileSystemInput>>;
  profiles: Readonly<Record<string, ProfileInput>>;
  glassTypes: Readonly<Record<string, GlassTypeInput>>;
  accessories: Readonly<Record<string, AccessoryInput>>;
  accessorySets: Readonly<Record<string, AccessorySetInput>>;
  models: Readonly<Record<string, DoorModelInput>>;
}
