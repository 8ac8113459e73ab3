import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import type { Door } from '../../services/api/records';
import { areFormValuesEqual } from '../../services/doors/draft';
import { toFormValues } from '../../services/doors/formSchema';
import type { DoorPreview } from '../../services/doors/previewDoor';
import { Banner, useConfirmDiscard } from '../ui';
import { useDoorErrorListText } from './useDoorErrorText';
import type { DoorFormState } from './useDoorForm';

interface FormNoticesProps {
  state: DoorFormState;
  door: Door | null;
  preview: DoorPreview;
  isDeleted: boolean;
  onUseCurrentLengths: () => void;
}

/** What the user must know before saving: a restored draft, a colleague's change, old lengths. */
export function FormNotices(props: FormNoticesProps): ReactElement {
  const { state, door, preview, isDeleted, onUseCurrentLengths } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const confirmDiscard = useConfirmDiscard();
  const getErrorListText = useDoorErrorListText();
  const storedValues = door && toFormValues(door, language);
  // The stored door also changes for a moment when this form saves it.
  const isChangedElsewhere =
    storedValues !== null &&
    !areFormValuesEqual(storedValues, state.draft.initialValues) &&
    !areFormValuesEqual(storedValues, state.values);

  async function discardInput(): Promise<void> {
    const isUnchanged = areFormValuesEqual(state.values, state.draft.initialValues);
    if (isUnchanged || (await confirmDiscard())) state.discardInput();
  }

  return (
    <>
      {isDeleted && <Banner tone="warning" message={t('doors.form.deletedElsewhere')} />}
      {isChangedElsewhere && (
        <Banner
          tone="warning"
          message={t('doors.form.changedElsewhere')}
          action={{ label: t('doors.form.loadChanges'), onPress: discardInput }}
        />
      )}
      {state.isRestored && (
        <Banner
          tone="info"
          icon={History}
          message={t('doors.form.draftRestored')}
          action={{ label: t('doors.form.discardDraft'), onPress: discardInput }}
        />
      )}
      {preview.keptReason === 'chosen' && (
        <Banner
          icon={Lock}
          message={t('doors.form.keptLengths')}
          action={{ label: t('doors.form.useCurrentFormulas'), onPress: onUseCurrentLengths }}
        />
      )}
      {preview.keptReason === 'invalid' && (
        <Banner
          tone="warning"
          title={t('doors.form.keptInvalid')}
          message={getErrorListText(preview.errors)}
        />
      )}
      {preview.keptResult && preview.keptReason === null && (
        <Banner tone="warning" message={t('doors.form.newFormulas')} />
      )}
    </>
  );
}
