import { matchesQuery } from '../../utils';
import type { DoorModelInput, ModelType } from '../api/records';
import type { Catalog } from '../calculation/catalog';

export const MODEL_TYPES: readonly ModelType[] = ['swing', 'sliding', 'window', 'fixed'];

const collator = new Intl.Collator('vi', { numeric: true });

/** Active records first, each group by name. */
export function sortByName<Item extends { name: string; active: boolean }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (a, b) => Number(b.active) - Number(a.active) || collator.compare(a.name, b.name),
  );
}

export function listSystemRecords<Item extends { systemId: string }>(
  records: Readonly<Record<string, Item>>,
  systemId: string,
): Item[] {
  return Object.values(records).filter((record) => record.systemId === systemId);
}

/** The records that a form may offer: the active ones and the one that is already chosen. */
export function listSelectable<Item extends { id: string; name: string; active: boolean }>(
  items: readonly Item[],
  selectedId: string | null,
): Item[] {
  return sortByName(items.filter((item) => item.active || item.id === selectedId));
}

export interface ModelFilter {
  systemId: string | null;
  type: ModelType | null;
  query: string;
}

/** Returns the matching models: active ones first, then by system and by `sortIndex`. */
export function filterModels<Model extends DoorModelInput>(
  models: readonly Model[],
  systems: Catalog['systems'],
  { systemId, type, query }: ModelFilter,
): Model[] {
  const getSystemName = (model: Model): string => systems[model.systemId]?.name ?? '';
  return models
    .filter((model) => systemId === null || model.systemId === systemId)
    .filter((model) => type === null || model.type === type)
    .filter((model) => matchesQuery(`${model.name} ${getSystemName(model)}`, query))
    .sort(
      (a, b) =>
        Number(b.active) - Number(a.active) ||
        collator.compare(getSystemName(a), getSystemName(b)) ||
        a.sortIndex - b.sortIndex ||
        collator.compare(a.name, b.name),
    );
}

export function getNextSortIndex(catalog: Catalog, systemId: string): number {
  return (
    Math.max(-1, ...listSystemRecords(catalog.models, systemId).map(({ sortIndex }) => sortIndex)) +
    1
  );
}
