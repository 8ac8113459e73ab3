import type { CatalogSnapshot, Door, ProfileSnapshot } from '../../src/services/api/records';
import { buildDoor, buildProfile, buildSnapshot } from './factories';

/** The default 1200 × 2000 door, whose one profile takes the `profile` overrides. */
export function buildDoorWithProfile(
  profile: Partial<ProfileSnapshot>,
  door: Partial<Door> = {},
  snapshot: Partial<CatalogSnapshot> = {},
): Door {
  return buildDoor({
    ...door,
    snapshot: buildSnapshot({ profiles: [buildProfile(profile)], ...snapshot }),
  });
}

/** A door whose one set costs exactly `cost`. */
export function buildDoorWithCost(cost: number, door: Partial<Door> = {}): Door {
  const accessory = { accessoryId: 'accessory-1', name: 'Kit', unit: 'set', quantity: 1 };
  return buildDoor({ parts: [], accessories: [{ ...accessory, unitPrice: cost }], ...door });
}
