import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Text } from '../ui';

export function PlanningProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text weight="medium">{t('cutting.planning.title')}</Text>
      <ProgressBar fraction={progress} label={t('cutting.planning.title')} />
    </Card>
  );
}
