import { useState } from 'react';

import type { WorkshopInput } from '../services/api/records';
import { useEdits } from './useEdits';
import { useServices } from './useServices';
import { useWorkshop } from './useWorkshop';

/** Returns a function that saves some settings, as an edit that began when the caller mounted. */
export function useSaveSettings(): (settings: Partial<WorkshopInput>) => Promise<void> {
  const workshop = useWorkshop();
  const { saveRecords } = useEdits();
  const { playSuccessHaptic } = useServices();
  const [baseRevision] = useState(workshop.revision);
  return async (settings) => {
    await saveRecords([{ kind: 'workshop', record: { ...workshop, ...settings }, baseRevision }]);
    playSuccessHaptic();
  };
}
