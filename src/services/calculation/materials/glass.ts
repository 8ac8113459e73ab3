import type { DoorInput } from '../../api/records';
import { getGlassLabel } from '../door';

/** The panes of one size that one door line needs, over all its sets. */
export interface PaneMaterial {
  key: string;
  doorLabel: string;
  widthMm: number;
  heightMm: number;
  paneCount: number;
}

export interface GlassMaterial {
  /** Includes the thickness. Null for the panes of doors without a glass type. */
  name: string | null;
  areaMm2: number;
  paneCount: number;
  panes: PaneMaterial[];
}

export type GlazedDoor = Pick<DoorInput, 'id' | 'label' | 'qty' | 'panes' | 'snapshot'>;

function findGlassLabel(door: GlazedDoor, glassTypeId: string | null): string | null {
  const glassType = door.snapshot.glassTypes.find(({ id }) => id === glassTypeId);
  return glassType ? getGlassLabel(glassType) : null;
}

/** Sums by glass type and label, so that panes stored before a change of thickness stay apart. */
export function summarizeGlass(doors: readonly GlazedDoor[]): GlassMaterial[] {
  const materials = new Map<string, GlassMaterial>();
  const panesByKey = new Map<string, PaneMaterial>();
  for (const door of doors) {
    for (const { glassTypeId, widthMm, heightMm, count } of door.panes) {
      const name = findGlassLabel(door, glassTypeId);
      const materialKey = `${glassTypeId}/${name}`;
      const material = materials.get(materialKey) ?? { name, areaMm2: 0, paneCount: 0, panes: [] };
      materials.set(materialKey, material);
      const paneCount = count * door.qty;
      material.paneCount += paneCount;
      material.areaMm2 += widthMm * heightMm * paneCount;

      const key = [door.id, glassTypeId, widthMm, heightMm].join('/');
      const samePanes = panesByKey.get(key);
      if (samePanes) {
        samePanes.paneCount += paneCount;
      } else {
        const panes = { key, doorLabel: door.label, widthMm, heightMm, paneCount };
        panesByKey.set(key, panes);
        material.panes.push(panes);
      }
    }
  }
  return [...materials.values()];
}
