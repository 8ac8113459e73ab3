import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoorActions } from '../../hooks/useDoorActions';
import { useIsInProduction } from '../../hooks/useIsInProduction';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useProjectPricing } from '../../hooks/useProjectPricing';
import { useRecalculation } from '../../hooks/useRecalculation';
import { useStaleSummary } from '../../hooks/useStaleDoors';
import { useWorkshop } from '../../hooks/useWorkshop';
import type { Project } from '../../services/api/records';
import {
  calculateProfit,
  calculateProjectTotals,
  type PricedDoors,
} from '../../services/calculation/pricing';
import { ProjectGate } from '../projects/ProjectGate';
import {
  Button,
  Column,
  EmptyState,
  List,
  LoadingState,
  Screen,
  SectionHeader,
  useConfirm,
  useGoBack,
  useToast,
} from '../ui';
import { RecalculationSummary } from './RecalculationSummary';
import { StaleDoorCard } from './StaleDoorCard';

function indexPrices({ lines }: PricedDoors): Map<string, number | null> {
  return new Map(lines.map(({ door, price }) => [door.id, price]));
}

function Recalculation({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const goBack = useGoBack(`/projects/${project.id}`);
  const { vatPct } = useWorkshop();
  const isInProduction = useIsInProduction(project);
  const { saveRecalculatedDoors } = useDoorActions();
  const [keptDoorIds, setKeptDoorIds] = useState<ReadonlySet<string>>(new Set());
  const { changes, staleDoorCount } = useStaleSummary(project.id);
  const current = useLastDefined(useProjectPricing(project.id) ?? undefined);
  const { preview, isCurrent } = useRecalculation(project, keptDoorIds);
  const header = { title: t('recalculate.title'), subtitle: project.name, onBack: goBack };

  if (staleDoorCount === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={CircleCheck}
          title={t('recalculate.freshTitle')}
          message={t('recalculate.freshMessage')}
          action={{ label: t('common.goBack'), variant: 'secondary', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (!preview || !current) {
    return (
      <Screen {...header}>
        <LoadingState message={t('recalculate.calculating')} />
      </Screen>
    );
  }

  const { staleDoors, updatedDoors, pricing } = preview;
  const keepableIds = staleDoors
    .filter((stale) => stale.hasStaleLengths)
    .map(({ door }) => door.id);
  const unkeptDoors = staleDoors.filter(({ door }) => !keptDoorIds.has(door.id));
  const resizedDoors = unkeptDoors.filter(({ sizeChanges }) => sizeChanges.length > 0);
  const areAllKept = keepableIds.every((id) => keptDoorIds.has(id));
  const oldPrices = indexPrices(current.pricing);
  const newPrices = indexPrices(pricing);
  const newTotals = calculateProjectTotals({ subtotal: pricing.subtotal, project, vatPct });
  const oldProfit = calculateProfit(current);
  const newProfit = calculateProfit({ pricing, totals: newTotals });

  function setIsKept(doorId: string, isKept: boolean): void {
    const otherIds = [...keptDoorIds].filter((id) => id !== doorId);
    setKeptDoorIds(new Set(isKept ? [...otherIds, doorId] : otherIds));
  }

  async function saveRecalculation(): Promise<void> {
    if (isInProduction && resizedDoors.length > 0) {
      const labels = resizedDoors.map(({ door }) => door.label).join(', ');
      const isConfirmed = await confirm({
        title: t('doors.sizeChanges.productionTitle'),
        message: t('recalculate.productionMessage', { labels }),
        confirmLabel: t('doors.sizeChanges.saveNew'),
      });
      if (!isConfirmed) return;
    }
    await saveRecalculatedDoors(project.id, updatedDoors);
    toast.show({ tone: 'success', message: t('recalculate.done', { count: updatedDoors.length }) });
    if (updatedDoors.length === staleDoors.length) goBack();
  }

  return (
    <Screen
      {...header}
      body="fixed"
      footer={
        <Button
          icon={RefreshCw}
          label={t('recalculate.action')}
          isLoading={!isCurrent}
          disabled={isCurrent && updatedDoors.length === 0}
          onPress={saveRecalculation}
        />
      }
    >
      <List
        data={staleDoors}
        hasGaps
        keyExtractor={({ door }) => door.id}
        renderItem={({ item }) => (
          <StaleDoorCard
            staleDoor={item}
            oldPrice={oldPrices.get(item.door.id) ?? null}
            newPrice={newPrices.get(item.door.id) ?? null}
            isKept={item.hasStaleLengths && keptDoorIds.has(item.door.id)}
            onKeptChange={(isKept) => setIsKept(item.door.id, isKept)}
          />
        )}
        ListHeaderComponent={
          <Column>
            <RecalculationSummary
              oldTotal={current.totals?.total ?? null}
              newTotal={newTotals?.total ?? null}
              includesVat={project.vatOn}
              profitDecrease={oldProfit === null || newProfit === null ? 0 : oldProfit - newProfit}
              changes={changes}
              resizedDoorCount={resizedDoors.length}
              invalidDoorCount={unkeptDoors.filter(({ result }) => !result).length}
            />
            <SectionHeader
              title={t('recalculate.doors')}
              action={
                keepableIds.length > 1
                  ? {
                      label: t(areAllKept ? 'recalculate.keepNone' : 'recalculate.keepAll'),
                      onPress: () => setKeptDoorIds(new Set(areAllKept ? [] : keepableIds)),
                    }
                  : undefined
              }
            />
          </Column>
        }
      />
    </Screen>
  );
}

export function RecalculateScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProjectGate title={t('recalculate.title')}>
      {(project) => <Recalculation project={project} />}
    </ProjectGate>
  );
}
