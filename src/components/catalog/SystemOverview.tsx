import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ruler from 'lucide-react-native/icons/ruler';
import Share2 from 'lucide-react-native/icons/share-2';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileSystem } from '../../services/api/records';
import type { SystemSummary } from '../../services/catalog/summaries';
import { joinDetails } from '../../utils';
import { ShareSystemSheet } from '../library/ShareSystemSheet';
import { ActionTiles, Banner, Card, Column, Text } from '../ui';
import { BulkPriceSheet } from './BulkPriceSheet';
import { MissingPricesBanner } from './MissingPricesBanner';

/** What a system holds and lacks, and the actions on it as a whole. */
export function SystemOverview({
  system,
  summary,
}: {
  system: ProfileSystem;
  summary: SystemSummary;
}): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'prices' | 'share' | null>(null);
  const { models, profileCount, uncalibratedModelCount } = summary;
  const canCalibrate =
    models.length > 0 && system.constants.some(({ calibration }) => calibration !== null);
  const openCalibration = (): void => router.navigate(`/systems/${system.id}/calibrate`);
  const openModels = (): void =>
    router.navigate(
      models.length > 0
        ? `/systems/${system.id}/models`
        : { pathname: '/models/new', params: { systemId: system.id } },
    );

  return (
    <>
      {!system.active && <Banner icon={Archive} message={t('catalog.system.inactiveMessage')} />}
      {uncalibratedModelCount > 0 && (
        <Banner
          tone="warning"
          icon={Ruler}
          message={t('catalog.system.uncalibrated', { count: uncalibratedModelCount })}
          action={
            canCalibrate
              ? { label: t('catalog.system.calibrate'), onPress: openCalibration }
              : undefined
          }
        />
      )}
      <MissingPricesBanner systemId={system.id} />
      <Card>
        <Column gap="xs">
          <Text variant="heading">
            {joinDetails([
              t('catalog.system.profileCount', { count: profileCount }),
              t('catalog.system.modelCount', { count: models.length }),
            ])}
          </Text>
          {system.source !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={4}>
              {system.source}
            </Text>
          )}
        </Column>
        <ActionTiles
          actions={[
            { label: t('catalog.system.models'), icon: DoorOpen, onPress: openModels },
            {
              label: t('catalog.system.prices'),
              icon: Tags,
              disabled: profileCount === 0,
              onPress: () => setOpenSheet('prices'),
            },
            {
              label: t('catalog.system.calibrate'),
              icon: Ruler,
              disabled: !canCalibrate,
              onPress: openCalibration,
            },
            {
              label: t('common.share'),
              icon: Share2,
              disabled: profileCount === 0,
              onPress: () => setOpenSheet('share'),
            },
          ]}
        />
      </Card>
      {openSheet === 'prices' && (
        <BulkPriceSheet system={system} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'share' && (
        <ShareSystemSheet systemId={system.id} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
