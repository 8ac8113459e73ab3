import type { ProfilePlan } from '../planning';
import { type AccessoryMaterial, type FittedDoor, summarizeAccessories } from './accessories';
import { type GlassMaterial, type GlazedDoor, summarizeGlass } from './glass';
import { type ProfileMaterial, summarizeProfiles } from './profiles';

/** What a project needs, each kind in order of first use. */
export interface Materials {
  profiles: ProfileMaterial[];
  glass: GlassMaterial[];
  accessories: AccessoryMaterial[];
}

/** `plans` must be up to date for `doors`, because the bar counts are theirs. */
export function summarizeMaterials(
  doors: readonly (GlazedDoor & FittedDoor)[],
  plans: readonly ProfilePlan[],
): Materials {
  return {
    profiles: summarizeProfiles(plans),
    glass: summarizeGlass(doors),
    accessories: summarizeAccessories(doors),
  };
}
