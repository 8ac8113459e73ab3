import { useCallback } from 'react';

import { createCutMarks, type PlannedBar } from '../services/calculation/planning';
import { useEdits } from './useEdits';
import { useServices } from './useServices';

type UndoMarks = () => Promise<void>;

/** Returns a function that stores `bars` as cut or uncut, and resolves with its undo. */
export function useMarkBars(
  projectId: string,
): (bars: readonly PlannedBar[], isCut: boolean) => Promise<UndoMarks> {
  const { saveCutMarks } = useEdits();
  const { playSuccessHaptic } = useServices();
  return useCallback(
    async (bars, isCut) => {
      const marks = createCutMarks(bars, isCut);
      await saveCutMarks(projectId, marks);
      playSuccessHaptic();
      const oppositeMarks = marks.map((mark) => ({ ...mark, isCut: !isCut }));
      return () => saveCutMarks(projectId, oppositeMarks);
    },
    [projectId, saveCutMarks, playSuccessHaptic],
  );
}
