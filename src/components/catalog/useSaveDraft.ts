import { useEdits, type RecordEdit } from '../../hooks/useEdits';
import { useServices } from '../../hooks/useServices';

/** Returns a function that stores a form's record and then closes the form. */
export function useSaveDraft(onClose: () => void): (edit: RecordEdit) => Promise<void> {
  const { saveRecords } = useEdits();
  const { playSuccessHaptic } = useServices();
  return async (edit) => {
    await saveRecords([edit]);
    playSuccessHaptic();
    onClose();
  };
}
