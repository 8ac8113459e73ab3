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

function StoredDraftBanner({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { models } = useCatalog();
  const { doors } = useProjectContents(projectId);
  const [draft] = useStoredValue(getDraftKey(projectId), doorDraftSchema);
  if (!isUnsavedDraft(draft, doors) || !models[draft.values.modelId]) return null;
  const { label, modelId } = draft.values;
  return (
    <Banner
      tone="info"
      icon={History}
      message={t('doors.picker.draft', { label: label || t('doors.title') })}
      action={{
        label: t('common.continue'),
        onPress: () => router.navigate(`/projects/${projectId}/doors/new?modelId=${modelId}`),
      }}
    />
  );
}

/** Offers to continue a new door that was being typed when the app closed. */
export function DoorDraftBanner({ projectId }: { projectId: string }): ReactElement | null {
  // Under the Door form, a subscriber to the draft would render on each keystroke.
  return useIsFocused() ? <StoredDraftBanner projectId={projectId} /> : null;
}
