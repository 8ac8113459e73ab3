import type { ColorName } from '../ui';

export function getProfitColor(profit: number | null): ColorName {
  if (profit === null) return 'textMuted';
  return profit < 0 ? 'danger' : 'success';
}
