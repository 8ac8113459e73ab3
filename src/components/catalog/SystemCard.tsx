import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useIsPending } from '../../hooks/useSyncStatus';
import type { ProfileSystem } from '../../services/api/records';
import { getModelElevation } from '../../services/calculation/door';
import { summarizeSystem } from '../../services/catalog/summaries';
import { DoorElevation } from '../drawing';
import { Badge, Card, Column, PendingMark, Row, Text } from '../ui';

const THUMBNAIL_SIZE = 48;
const MAX_THUMBNAILS = 5;

export function SystemCard({ system }: { system: ProfileSystem }): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const isPending = useIsPending(system.id);
  const { models, profileCount, unpricedProfileCount, uncalibratedModelCount } = useMemo(
    () => summarizeSystem(system, catalog),
    [system, catalog],
  );
  const sampleStep = Math.ceil(models.length / MAX_THUMBNAILS);
  const sampleModels = models.filter((_, index) => index % sampleStep === 0);
  const hasProblems = system.active && unpricedProfileCount + uncalibratedModelCount > 0;

  return (
    <Card onPress={() => router.navigate(`/systems/${system.id}`)}>
      <Row align="flex-start">
        <Column gap="none" fill>
          <Text variant="heading" color={system.active ? 'text' : 'textMuted'}>
            {system.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('catalog.system.profileCount', { count: profileCount })} ·{' '}
            {t('catalog.system.modelCount', { count: models.length })}
          </Text>
        </Column>
        <Row>
          {isPending && <PendingMark />}
          {system.active ? (
            <Badge
              tone={system.material === 'upvc' ? 'info' : 'primary'}
              label={t(`catalog.materials.${system.material}`)}
            />
          ) : (
            <Badge label={t('catalog.inactive')} />
          )}
        </Row>
      </Row>
      {sampleModels.length > 0 && (
        <Row>
          {sampleModels.map((model) => (
            <DoorElevation
              key={model.id}
              elevation={getModelElevation(model, system)}
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
            />
          ))}
        </Row>
      )}
      {hasProblems && (
        <Row wrap>
          {uncalibratedModelCount > 0 && (
            <Badge
              tone="warning"
              label={t('catalog.system.uncalibrated', { count: uncalibratedModelCount })}
            />
          )}
          {unpricedProfileCount > 0 && (
            <Badge
              tone="warning"
              label={t('catalog.system.missingPrices', { count: unpricedProfileCount })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
