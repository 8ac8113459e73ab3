import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoorActions } from '../../hooks/useDoorActions';
import type { DoorResult, DoorSpec, Project } from '../../services/api/records';
import { estimateDoorPrice } from '../../services/calculation/pricing';
import { doorFormSchema } from '../../services/doors/formSchema';
import { useToast } from '../ui';
import type { DoorFormState } from './useDoorForm';

type SaveDoor = (result: DoorResult, options?: { addsAnother: boolean }) => Promise<void>;

/** Returns a function that stores a valid form with `result`, then leaves or starts the next door. */
export function useSaveDoor(
  state: DoorFormState,
  project: Project,
  identity: Pick<DoorSpec, 'id' | 'projectId' | 'sortIndex'>,
): SaveDoor {
  const { t } = useTranslation();
  const toast = useToast();
  const { saveDoor } = useDoorActions();
  // The form has several save buttons, and stays mounted while its screen slides away.
  const claimedDoorId = useRef<string | null>(null);

  return async (result, { addsAnother } = { addsAnother: false }) => {
    if (claimedDoorId.current === identity.id) return;
    const spec = { ...doorFormSchema.parse(state.values), ...identity };
    const door = { ...spec, ...result };
    const { otherDoors } = state;
    const { cost, price } = estimateDoorPrice({ door, otherDoors, marginPct: project.marginPct });
    claimedDoorId.current = identity.id;
    try {
      await saveDoor({ ...door, cost, price }, state.draft.baseRevision);
    } catch (error) {
      claimedDoorId.current = null;
      throw error;
    }
    state.finishDoor(spec, { addsAnother });
    // The form is cleared or closed by now, and the door's row may be below the viewport.
    const sets = t('projects.setCount', { count: spec.qty });
    const { label, widthMm, heightMm } = spec;
    toast.show({ message: t('doors.form.saved', { label, widthMm, heightMm, sets }) });
    if (addsAnother) {
      state.form.setFocus('widthMm');
    } else {
      router.dismissTo(`/projects/${project.id}`);
    }
  };
}
