import type { TFunction } from 'i18next';

import type { CatalogChange } from '../../services/calculation/door';

export function describeChange({ kind, name }: CatalogChange, t: TFunction): string {
  return t(`recalculate.changes.${kind}`, { name });
}

/** Names the first change and counts the others. Several prices are only counted. */
export function summarizeChanges(changes: readonly CatalogChange[], t: TFunction): string {
  const [firstChange, ...otherChanges] = changes;
  if (!firstChange) return '';
  if (changes.length > 1 && changes.every(({ kind }) => kind === 'price')) {
    return t('recalculate.pricesChanged', { priceCount: changes.length });
  }
  const change = describeChange(firstChange, t);
  const count = otherChanges.length;
  return count === 0 ? change : t('recalculate.andMore', { change, count });
}
