import Boxes from 'lucide-react-native/icons/boxes';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import Ruler from 'lucide-react-native/icons/ruler';
import Wrench from 'lucide-react-native/icons/wrench';

import type { IconComponent } from '../ui';

/** The kinds that all of a workshop's systems share. */
export const SUPPLY_SECTIONS = ['glassTypes', 'accessories', 'accessorySets'] as const;
export const SYSTEM_SECTIONS = ['profiles', 'colors', 'constants'] as const;

export type SupplySection = (typeof SUPPLY_SECTIONS)[number];
export type CatalogSection = 'systems' | SupplySection | (typeof SYSTEM_SECTIONS)[number];

export const SECTION_ICONS: Record<CatalogSection, IconComponent> = {
  systems: Layers,
  profiles: Columns3,
  colors: Palette,
  constants: Ruler,
  glassTypes: Grid2x2,
  accessories: Wrench,
  accessorySets: Boxes,
};
