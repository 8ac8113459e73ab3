import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkBars } from '../../hooks/useMarkBars';
import { isBarCut, type PlannedBar } from '../../services/calculation/planning';
import { useToast } from '../ui';
import { formatBarsTitle } from './labels';

export type MarkBars = (bars: readonly PlannedBar[], isCut: boolean) => Promise<void>;

/** Marks bars, and offers to undo that in a toast. */
export function useBarMarking(projectId: string): MarkBars {
  const { t } = useTranslation();
  const toast = useToast();
  const markBars = useMarkBars(projectId);
  return useCallback(
    async (bars, isCut) => {
      const changedBars = bars.filter((bar) => isBarCut(bar) !== isCut);
      const undoMarks = await markBars(changedBars, isCut);
      toast.show({
        message: t(isCut ? 'cutting.bar.marked' : 'cutting.bar.unmarked', {
          bars: formatBarsTitle(changedBars, t),
        }),
        action: { label: t('common.undo'), onPress: undoMarks },
      });
    },
    [markBars, toast, t],
  );
}
