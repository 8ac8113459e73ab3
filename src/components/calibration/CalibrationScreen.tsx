import { router, useLocalSearchParams } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { getMeasurableConstants } from '../../services/calculation/calibration';
import { listSystemRecords } from '../../services/catalog/listing';
import { ModelGrid } from '../models/ModelGrid';
import { Banner, EmptyState, NotFoundState, Screen } from '../ui';
import { SampleForm } from './SampleForm';

/** Without `modelId`, the screen lets the owner pick the sample's model. */
export function CalibrationScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemId, modelId } = useLocalSearchParams<{ systemId: string; modelId?: string }>();
  const catalog = useCatalog();
  const system = catalog.systems[systemId];
  const models = useMemo(
    () => listSystemRecords(catalog.models, systemId),
    [catalog.models, systemId],
  );
  const model = models.find(({ id }) => id === modelId);
  const header = { title: t('calibration.title'), subtitle: system?.name, backHref: '/catalog' };

  if (!system || (modelId && !model)) {
    return (
      <Screen {...header}>
        <NotFoundState />
      </Screen>
    );
  }
  if (model && getMeasurableConstants({ model, system }).length > 0) {
    return <SampleForm key={model.id} system={system} model={model} />;
  }
  if (model || models.length === 0) {
    const state = model ? 'nothingToMeasure' : 'noModels';
    return (
      <Screen {...header}>
        <EmptyState
          icon={Ruler}
          title={t(`calibration.${state}.title`)}
          message={t(`calibration.${state}.message`)}
          action={{
            label: t('calibration.openSystem'),
            onPress: () => router.dismissTo(`/systems/${systemId}`),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen {...header} body="fixed">
      <ModelGrid
        models={models}
        systems={catalog.systems}
        header={<Banner tone="primary" icon={Ruler} message={t('calibration.pickModel')} />}
        onSelect={({ id }) => router.push(`/systems/${systemId}/calibrate?modelId=${id}`)}
      />
    </Screen>
  );
}
