import type { ProfileSnapshot } from '../../api/records';
import { addToTally, type PieceTally } from './pieces';
import type { PlannableDoor, ProfileDemand } from './types';

/** Steel sits inside a uPVC profile and has no color. */
export function getCutColor(profile: Pick<ProfileSnapshot, 'material'>, doorColor: string): string {
  return profile.material === 'steel' ? '' : doorColor;
}

/** Pieces share bars exactly when their keys are equal. */
export function getProfileColorKey(profileId: string, color: string): string {
  return `${profileId}/${color}`;
}

export interface DoorDemand extends ProfileDemand {
  /** As stored with the first door that uses the profile. */
  profile: ProfileSnapshot;
}

/** Groups the pieces of all door sets by profile and color, in order of first use. */
export function groupPieces(doors: readonly PlannableDoor[]): DoorDemand[] {
  const groups = new Map<string, { profile: ProfileSnapshot; color: string; tally: PieceTally }>();
  for (const door of doors) {
    for (const { profileId, count, partName, lengthMm, startAngle, endAngle } of door.parts) {
      const profile = door.snapshot.profiles.find(({ id }) => id === profileId);
      if (!profile) throw new Error(`The snapshot of door ${door.id} lacks profile ${profileId}`);

      const color = getCutColor(profile, door.color);
      const key = getProfileColorKey(profileId, color);
      const group = groups.get(key) ?? { profile, color, tally: new Map() };
      groups.set(key, group);
      addToTally(
        group.tally,
        { doorId: door.id, doorLabel: door.label, partName, lengthMm, startAngle, endAngle },
        count * door.qty,
      );
    }
  }
  return Array.from(groups, ([key, { profile, color, tally }]) => ({
    key,
    profileId: profile.id,
    color,
    profile,
    pieces: [...tally.values()],
  }));
}
