import type { DoorInput } from '../../api/records';

/** The panes of one size that one door line needs, over all its sets. */
export interface PaneMaterial {
  key: string;
  doorLabel: string;
  widthMm: number;
  heightMm: number;
  paneCount: number;
}

export interface GlassMaterial {
  /** Null, like `name`, for the panes of doors without a glass type. */
  glassTypeId: string | null;
  name: string | null;
  thicknessMm: number | null;
  areaMm2: number;
  paneCount: number;
  panes: PaneMaterial[];
}

export type GlazedDoor = Pick<DoorInput, 'id' | 'label' | 'qty' | 'panes' | 'snapshot'>;

function createGlassMaterial(door: GlazedDoor, glassTypeId: string | null): GlassMaterial {
  const glassType = door.snapshot.glassTypes.find(({ id }) => id === glassTypeId);
  return {
    glassTypeId,
    name: glassType?.name ?? null,
    thicknessMm: glassType?.thicknessMm ?? null,
    areaMm2: 0,
    paneCount: 0,
    panes: [],
  };
}

export function summarizeGlass(doors: readonly GlazedDoor[]): GlassMaterial[] {
  const materials = new Map<string | null, GlassMaterial>();
  const panesByKey = new Map<string, PaneMaterial>();
  for (const door of doors) {
    for (const { glassTypeId, widthMm, heightMm, count } of door.panes) {
      const material = materials.get(glassTypeId) ?? createGlassMaterial(door, glassTypeId);
      materials.set(glassTypeId, material);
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
