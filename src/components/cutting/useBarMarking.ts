import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useEdits } from '../../hooks/useEdits';
import { useServices } from '../../hooks/useServices';
import { createCutMarks, isBarCut, type PlannedBar } from '../../services/calculation/planning';
import { useToast } from '../ui';
import { formatBarsTitle } from './labels';

export type MarkBars = (bars: readonly PlannedBar[], isCut: boolean) => Promise<void>;

/** Marks bars, and offers to undo that in a toast. */
export function useBarMarking(projectId: string): MarkBars {
  const { t } = useTranslation();
  const toast = useToast();
  const { saveCutMarks } = useEdits();
  const { playSuccessHaptic } = useServices();
  return useCallback(
    async (bars, isCut) => {
      const changedBars = bars.filter((bar) => isBarCut(bar) !== isCut);
      const marks = createCutMarks(changedBars, isCut);
      const oppositeMarks = marks.map((mark) => ({ ...mark, isCut: !isCut }));
      await saveCutMarks(projectId, marks);
      playSuccessHaptic();
      toast.show({
        message: t(isCut ? 'cutting.bar.marked' : 'cutting.bar.unmarked', {
          bars: formatBarsTitle(changedBars, t),
        }),
        action: { label: t('common.undo'), onPress: () => saveCutMarks(projectId, oppositeMarks) },
      });
    },
    [projectId, saveCutMarks, playSuccessHaptic, toast, t],
  );
}
