import { mapWithYields } from '../../utils';
import { layOutCuttingTable } from './cuttingTables';
import { createDoorSection } from './doorSection';
import { layOutGlassTable } from './glassTables';
import type { Section } from './layout';
import type { Locale } from './locale';
import { createPageHeader } from './pageHeader';
import type { ProductionInput } from './types';

export function createDoorSections({ heading, doors }: ProductionInput, locale: Locale): Section[] {
  const createHeader = createPageHeader(
    { title: locale.t('documents.door.title'), heading },
    locale,
  );
  return doors.map((door) => createDoorSection(door, createHeader, locale));
}

export function createCuttingSections(
  { heading, cuttingTables }: ProductionInput,
  locale: Locale,
): Section[] {
  if (cuttingTables.length === 0) return [];
  return [
    {
      createHeader: createPageHeader(
        { title: locale.t('documents.cutting.title'), heading },
        locale,
      ),
      createItems: async () =>
        (await mapWithYields(cuttingTables, (table) => layOutCuttingTable(table, locale))).flat(),
    },
  ];
}

export function createGlassSections(
  { heading, glass }: ProductionInput,
  locale: Locale,
): Section[] {
  if (glass.length === 0) return [];
  return [
    {
      createHeader: createPageHeader({ title: locale.t('documents.glass.title'), heading }, locale),
      createItems: () => glass.map((material) => layOutGlassTable(material, locale)),
    },
  ];
}
