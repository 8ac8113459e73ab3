import type { TFunction } from 'i18next';

import { truncateText } from '../../utils';
import { MAX_NAME_LENGTH } from '../limits';

export function formatCopyName(name: string, t: TFunction): string {
  return truncateText(t('common.copyName', { name }), MAX_NAME_LENGTH);
}

/** Lists the first `maxCount` of `names`, and counts the rest. */
export function formatNameList(names: readonly string[], maxCount: number, t: TFunction): string {
  const listedNames = names.slice(0, maxCount).join(', ');
  const moreCount = names.length - maxCount;
  return moreCount > 0 ? t('common.andMore', { names: listedNames, moreCount }) : listedNames;
}
