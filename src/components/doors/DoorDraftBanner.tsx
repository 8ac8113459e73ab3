import { router, useIsFocused } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useProjectContents } from '../../hooks/useProjectContents';
import { useStoredValue } from '../../hooks/useStoredValue';
import { doorDraftSchema, getDraftKey } from '../../services/doors/draft';
import { isUnsavedDraft } from '../../services/doors/openDraft';
import { Banner } from '../ui';

interface DoorDraftBannerProps {
  projectId: string;
  /** The door whose edit was interrupted. Without it, the draft is that of a new door. */
  doorId?: string;
}

function StoredDraftBanner({ projectId, doorId }: DoorDraftBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { models } = useCatalog();
  const { doors } = useProjectContents(projectId);
  const [draft] = useStoredValue(getDraftKey(projectId, doorId), doorDraftSchema);
  if (!draft || !models[draft.values.modelId]) return null;
  if (doorId === undefined && !isUnsavedDraft(draft, doors)) return null;
  const { label, modelId } = draft.values;
  const formPath = doorId === undefined ? `new?modelId=${modelId}` : `${doorId}/edit`;
  return (
    <Banner
      tone="info"
      icon={History}
      message={t('doors.picker.draft', { label: label || t('doors.title') })}
      action={{
        label: t('common.continue'),
        onPress: () => router.navigate(`/projects/${projectId}/doors/${formPath}`),
      }}
    />
  );
}

/** Offers to continue a door that was being typed when the app closed. */
export function DoorDraftBanner(props: DoorDraftBannerProps): ReactElement | null {
  // Under the Door form, a subscriber to the draft would render on each keystroke.
  return useIsFocused() ? <StoredDraftBanner {...props} /> : null;
}
