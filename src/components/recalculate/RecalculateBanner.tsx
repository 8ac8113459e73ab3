import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useStaleSummary } from '../../hooks/useStaleDoors';
import { useWorkshop } from '../../hooks/useWorkshop';
import type { Door } from '../../services/api/records';
import { findCatalogChanges, mergeCatalogChanges } from '../../services/calculation/door';
import { Banner } from '../ui';
import { summarizeChanges } from './describeChanges';

interface RecalculateBannerProps {
  projectId: string;
}

function StaleBanner(props: RecalculateBannerProps & { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={RefreshCw}
      message={props.message}
      action={{
        label: t('recalculate.action'),
        onPress: () => router.navigate(`/projects/${props.projectId}/recalculate`),
      }}
    />
  );
}

/** Says what changed since the project's doors were calculated. Renders nothing if none did. */
export function RecalculateBanner(props: RecalculateBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { changes, staleDoorCount: count } = useStaleSummary(props.projectId);
  if (count === 0) return null;
  const message = t('recalculate.banner', { change: summarizeChanges(changes, t), count });
  return <StaleBanner {...props} message={message} />;
}

export function StaleDoorBanner({ door }: { door: Door }): ReactElement | null {
  const { t } = useTranslation();
  const context = { catalog: useCatalog(), workshop: useWorkshop() };
  const changes = mergeCatalogChanges(findCatalogChanges(door, context));
  if (changes.length === 0) return null;
  return <StaleBanner projectId={door.projectId} message={summarizeChanges(changes, t)} />;
}
