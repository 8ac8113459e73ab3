import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DoorModelInput, ModelType } from '../../services/api/records';
import type { Catalog } from '../../services/calculation/catalog';
import { filterModels, MODEL_TYPES, sortByName } from '../../services/catalog/listing';
import { getModelOverview } from '../../services/catalog/modelOverview';
import { splitIntoPairs } from '../../utils';
import {
  Badge,
  Chips,
  Column,
  List,
  NoResultsState,
  Row,
  Select,
  spacing,
  type PressHandler,
} from '../ui';
import { ModelCard } from './ModelCard';

interface ModelGridProps<Model> {
  models: readonly Model[];
  systems: Catalog['systems'];
  /** The system filter; null shows every system. */
  systemId?: string | null;
  /** Without it, the grid has no system filter. */
  onSystemChange?: (systemId: string | null) => void;
  query?: string;
  onClearQuery?: () => void;
  onSelect?: (model: Model) => void;
  /** Adds marks under a model's name. */
  renderMarks?: (model: Model) => ReactNode;
  /** Scrolls away above the filters. */
  header?: ReactNode;
  onRefresh?: PressHandler;
}

/** Drawn models in two columns, with system and type filters. It fills a `fixed` screen body. */
export function ModelGrid<Model extends DoorModelInput>({
  models,
  systems,
  systemId = null,
  onSystemChange,
  query = '',
  onClearQuery,
  onSelect,
  renderMarks,
  header,
  onRefresh,
}: ModelGridProps<Model>): ReactElement {
  const { t } = useTranslation();
  const [chosenType, setChosenType] = useState<ModelType | null>(null);
  const systemOptions = sortByName(Object.values(systems))
    .filter((system) => models.some((model) => model.systemId === system.id))
    .map((system) => ({ value: system.id, label: system.name }));
  // A filter that no model can match any more, as after a delete, does not apply.
  const shownSystemId = systemOptions.some(({ value }) => value === systemId) ? systemId : null;
  const types = MODEL_TYPES.filter((type) =>
    models.some(
      (model) => model.type === type && (shownSystemId ?? model.systemId) === model.systemId,
    ),
  );
  const type = types.find((candidate) => candidate === chosenType) ?? null;
  const rows = splitIntoPairs(
    filterModels(models, systems, { systemId: shownSystemId, type, query }),
  );
  const hasSeveralSystems = systemOptions.length > 1;

  function clearFilters(): void {
    setChosenType(null);
    onClearQuery?.();
  }

  function renderCard(model: Model, columnIndex: number): ReactElement {
    const system = systems[model.systemId];
    const isActive = model.active && system?.active !== false;
    const { elevation, needsCalibration } = getModelOverview(model, system);
    return (
      <ModelCard
        key={columnIndex}
        name={model.name}
        imageUri={model.imageUri}
        elevation={elevation}
        caption={hasSeveralSystems && shownSystemId === null ? system?.name : undefined}
        onPress={onSelect && (() => onSelect(model))}
      >
        {!isActive && <Badge label={t('catalog.inactive')} />}
        {isActive && needsCalibration && (
          <Badge tone="warning" label={t('models.needsCalibration')} />
        )}
        {renderMarks?.(model)}
      </ModelCard>
    );
  }

  return (
    <List
      data={rows}
      keyExtractor={(row) => row[0]?.id ?? ''}
      renderItem={({ item: row }) => (
        <Row gap="md" align="stretch">
          {row.map(renderCard)}
        </Row>
      )}
      hasGaps
      onRefresh={onRefresh}
      ListEmptyComponent={<NoResultsState onClear={clearFilters} />}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          {onSystemChange && (
            <Select<string | null>
              isInline
              label={t('models.system')}
              options={
                hasSeveralSystems
                  ? [{ value: null, label: t('models.allSystems') }, ...systemOptions]
                  : systemOptions
              }
              value={hasSeveralSystems ? shownSystemId : (systemOptions[0]?.value ?? null)}
              onChange={onSystemChange}
            />
          )}
          {types.length > 1 && (
            <Chips
              label={t('models.type')}
              options={[
                { value: null, label: t('common.all') },
                ...types.map((value) => ({ value, label: t(`models.types.${value}`) })),
              ]}
              value={type}
              onChange={setChosenType}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
