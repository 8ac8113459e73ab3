import {
  type BarGroup,
  type CountedPiece,
  getPieceKey,
  type ProfilePlan,
  type ReassignedPiece,
} from '../../services/calculation/planning';

export type PlanItem = { key: string } & (
  | { kind: 'summary' }
  | { kind: 'otherPlan'; otherPlan: ProfilePlan }
  | { kind: 'oversize' | 'surplus'; piece: CountedPiece }
  | { kind: 'reassigned'; piece: ReassignedPiece }
  | { kind: 'bars'; group: BarGroup }
);

function needsAttention(plan: ProfilePlan): boolean {
  return plan.oversizePieces.length + plan.surplusPieces.length + plan.reassignedPieces.length > 0;
}

/** The next profile after `plan`, wrapping around, so that following the notice visits them all. */
function findNextPlanNeedingAttention(
  plan: ProfilePlan,
  plans: ProfilePlan[],
): ProfilePlan | undefined {
  const index = plans.indexOf(plan);
  return [...plans.slice(index + 1), ...plans.slice(0, index)].find(needsAttention);
}

/** Notices come before the bars, where even a plan of thousands of bars shows them. */
export function listPlanItems(plan: ProfilePlan, plans: ProfilePlan[]): PlanItem[] {
  const otherPlan = findNextPlanNeedingAttention(plan, plans);
  return [
    { kind: 'summary', key: 'summary' },
    ...plan.oversizePieces.map((piece): PlanItem => ({
      kind: 'oversize',
      key: `oversize/${getPieceKey(piece)}`,
      piece,
    })),
    ...plan.surplusPieces.map((piece): PlanItem => ({
      kind: 'surplus',
      key: `surplus/${getPieceKey(piece)}`,
      piece,
    })),
    ...plan.reassignedPieces.map((piece, index): PlanItem => ({
      kind: 'reassigned',
      key: `reassigned/${index}`,
      piece,
    })),
    ...(otherPlan ? [{ kind: 'otherPlan', key: 'otherPlan', otherPlan } as const] : []),
    ...plan.barGroups.map((group): PlanItem => ({ kind: 'bars', key: group.key, group })),
  ];
}
