import type { ProfilePlan } from '../planning';
import { type AccessoryMaterial, type FittedDoor, summarizeAccessories } from './accessories';
import { type GlassMaterial, type GlazedDoor, summarizeGlass } from './glass';
import { type ProfileMaterial, summarizeProfiles } from './profiles';

/** What a project needs, each kind in order of first use. */
export interface Materials {
  profiles: ProfileMaterial[];
  glass: GlassMaterial[];
  accessories: AccessoryMaterial[];
  /** `barWeightKg` is null while a profile has no kg/m. */
  totals: { barCount: number; barWeightKg: number | null; glassAreaMm2: number };
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `plans` must be up to date for `doors`, because the bar counts are theirs. */
export function summarizeMaterials(
  doors: readonly (GlazedDoor & FittedDoor)[],
  plans: readonly ProfilePlan[],
): Materials {
  const profiles = summarizeProfiles(plans);
  const glass = summarizeGlass(doors);
  const barWeightsKg = profiles.map((material) => material.barWeightKg);
  return {
    profiles,
    glass,
    accessories: summarizeAccessories(doors),
    totals: {
      barCount: sumValues(profiles.map((material) => material.barCount)),
      barWeightKg: barWeightsKg.every((weightKg) => weightKg !== null)
        ? sumValues(barWeightsKg)
        : null,
      glassAreaMm2: sumValues(glass.map((material) => material.areaMm2)),
    },
  };
}
