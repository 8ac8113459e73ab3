import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncNow } from '../../hooks/useSyncStatus';
import type { ProfilePlan } from '../../services/calculation/planning';
import { List } from '../ui';
import { BarCard } from './BarCard';
import { BarSheet } from './BarSheet';
import { formatPlanLabel } from './labels';
import { OtherPlanNotice, OversizeNotice, ReassignedNotice, SurplusNotice } from './PieceNotices';
import { listPlanItems, type PlanItem } from './planItems';
import { PlanningProgress } from './PlanningProgress';
import { PlanSummary } from './PlanSummary';
import { useBarMarking } from './useBarMarking';

interface PlanListProps {
  projectId: string;
  plan: ProfilePlan;
  plans: ProfilePlan[];
  /** From 0 to 1 while `plan` is being planned, and otherwise null. */
  progress: number | null;
  onSelectPlan: (planKey: string) => void;
}

export function PlanList({
  projectId,
  plan,
  plans,
  progress,
  onSelectPlan,
}: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const markBars = useBarMarking(projectId);
  const [openGroupKey, setOpenGroupKey] = useState<string | null>(null);
  const items = useMemo(() => listPlanItems(plan, plans), [plan, plans]);
  const openGroup = plan.barGroups.find((group) => group.key === openGroupKey);

  function renderItem({ item }: { item: PlanItem }): ReactElement {
    switch (item.kind) {
      case 'summary':
        return progress === null ? (
          <PlanSummary projectId={projectId} plan={plan} />
        ) : (
          <PlanningProgress progress={progress} />
        );
      case 'oversize':
        return <OversizeNotice piece={item.piece} plan={plan} />;
      case 'surplus':
        return <SurplusNotice piece={item.piece} />;
      case 'reassigned':
        return <ReassignedNotice piece={item.piece} />;
      case 'otherPlan':
        return (
          <OtherPlanNotice
            plan={item.otherPlan}
            planLabel={formatPlanLabel(item.otherPlan, plans, t)}
            onShow={() => onSelectPlan(item.otherPlan.key)}
          />
        );
      case 'bars':
        return (
          <BarCard
            group={item.group}
            planStockLengthMm={plan.stock.stockLengthMm}
            onOpen={setOpenGroupKey}
            onMark={markBars}
          />
        );
    }
  }

  return (
    <>
      <List
        hasGaps
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        onRefresh={syncNow}
      />
      {openGroup && (
        <BarSheet
          group={openGroup}
          planLabel={formatPlanLabel(plan, plans, t)}
          onMark={markBars}
          onClose={() => setOpenGroupKey(null)}
        />
      )}
    </>
  );
}
