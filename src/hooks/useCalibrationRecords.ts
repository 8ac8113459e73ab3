import { useState } from 'react';

import type { SystemRecords } from '../services/calculation/calibration';
import { listSystemRecords } from '../services/catalog/listing';
import type { ProfileSystem } from '../services/api/records';
import { useCatalog } from './useCatalog';
import { useEdits, type RecordEdit } from './useEdits';

/** The system and its models as they were on mount, and a way to save their calibrated version. */
export function useCalibrationRecords(currentSystem: ProfileSystem): {
  records: SystemRecords;
  saveCalibration: (calibrated: SystemRecords) => Promise<void>;
} {
  const catalog = useCatalog();
  const { saveRecords } = useEdits();
  const [records] = useState(() => ({
    system: currentSystem,
    models: listSystemRecords(catalog.models, currentSystem.id),
  }));

  async function saveCalibration({ system, models }: SystemRecords): Promise<void> {
    const modelEdits = models.flatMap((record): RecordEdit[] => {
      const original = records.models.find(({ id }) => id === record.id);
      const isChanged = original !== undefined && original !== record;
      return isChanged ? [{ kind: 'models', record, baseRevision: original.revision }] : [];
    });
    // Models go first, so that no device sees one whose constant is already gone.
    await saveRecords([
      ...modelEdits,
      { kind: 'systems', record: system, baseRevision: records.system.revision },
    ]);
  }

  return { records, saveCalibration };
}
