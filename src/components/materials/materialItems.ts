import type { MaterialKind } from '../../services/api/records';
import type {
  AccessoryMaterial,
  GlassMaterial,
  Materials,
  PaneMaterial,
  ProfileMaterial,
} from '../../services/calculation/materials';

export type MaterialRow =
  | { kind: 'profile'; material: ProfileMaterial }
  | { kind: 'glassType'; material: GlassMaterial }
  | { kind: 'pane'; material: PaneMaterial }
  | { kind: 'accessory'; material: AccessoryMaterial };

export type SectionName = MaterialKind | 'glass' | 'accessories';

export type MaterialItem =
  { kind: 'header'; section: SectionName } | (MaterialRow & { index: number; rowCount: number });

const MATERIAL_KINDS: MaterialKind[] = ['aluminum', 'upvc', 'steel'];

function createSection(section: SectionName, cards: MaterialRow[][]): MaterialItem[] {
  const items = cards.flatMap((rows) =>
    rows.map((row, index) => ({ ...row, index, rowCount: rows.length })),
  );
  return items.length === 0 ? [] : [{ kind: 'header', section }, ...items];
}

/** Flattens `materials` for a virtualized list: a card per profile material and per glass type. */
export function listMaterialItems({ profiles, glass, accessories }: Materials): MaterialItem[] {
  const profileSections = MATERIAL_KINDS.flatMap((section) =>
    createSection(section, [
      profiles
        .filter(({ profile }) => profile.material === section)
        .map((material) => ({ kind: 'profile', material })),
    ]),
  );
  const glassCards = glass.map((glassType): MaterialRow[] => [
    { kind: 'glassType', material: glassType },
    ...glassType.panes.map((material): MaterialRow => ({ kind: 'pane', material })),
  ]);
  return [
    ...profileSections,
    ...createSection('glass', glassCards),
    ...createSection('accessories', [
      accessories.map((material) => ({ kind: 'accessory', material })),
    ]),
  ];
}
