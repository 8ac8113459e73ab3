import { yieldToEventLoop } from '../../../utils';
import type { CutPlanInput } from '../../api/records';
import type { CuttingOptions } from '../cutting';
import { assignPieces } from './assignPieces';
import { calculateYieldPct } from './bars';
import { createPlanRecords } from './createPlanRecords';
import { getProfilePlans } from './getProfilePlans';
import { numberBars } from './numberBars';
import { optimizeCutsCached } from './optimizeCutsCached';
import type { PlanningSource, ProfilePlan } from './types';

export interface PlanningOptions extends CuttingOptions {
  projectId: string;
  createdAt: string;
}

type Arrangement = Pick<CutPlanInput, 'bars' | 'oversizePieces'>;

/**
 * The cutter may hold a plan on paper. So an earlier plan that fits again is restored, and a plan
 * that is up to date gives way only to one with fewer bars. Returns null when it stands.
 */
async function arrangePieces(
  plan: ProfilePlan,
  options: CuttingOptions,
): Promise<Arrangement | null> {
  if (plan.restorableRecords) {
    const bars = plan.restorableRecords.flatMap((record) => record.bars);
    return {
      bars: bars.sort((first, second) => first.firstBarIndex - second.firstBarIndex),
      oversizePieces: plan.restorableRecords.flatMap((record) => record.oversizePieces),
    };
  }
  const result = await optimizeCutsCached(plan.remainingPieces, plan.stock, options);
  const { patterns, unplacedPieces } = assignPieces(result.patterns, plan.remainingPieces);
  const newBarCount = patterns.reduce((count, pattern) => count + pattern.barCount, 0);
  if (plan.isUpToDate && newBarCount >= plan.barCount - plan.cutBarCount) return null;
  return { bars: numberBars(plan, patterns), oversizePieces: unplacedPieces };
}

async function planProfile(plan: ProfilePlan, options: PlanningOptions): Promise<CutPlanInput[]> {
  const arrangement = await arrangePieces(plan, options);
  if (!arrangement) return [];

  const { profileId, color, stock } = plan;
  const { projectId, createdAt, signal } = options;
  // The bound is for the whole job, so that it still holds after a mark is undone.
  const { lowerBoundBarCount } = await optimizeCutsCached(plan.requiredPieces, stock, { signal });
  return createPlanRecords({
    projectId,
    profileId,
    color,
    sequence: plan.sequence + 1,
    ...stock,
    ...arrangement,
    lowerBoundBarCount,
    yieldPct: calculateYieldPct(arrangement.bars.map((pattern) => ({ ...pattern, ...stock }))),
    createdAt,
  });
}

/** Plans the uncut pieces of each of `plans`, and returns the records to store, in order. */
export async function planRemainingPieces(
  plans: readonly ProfilePlan[],
  options: PlanningOptions,
): Promise<CutPlanInput[]> {
  const records: CutPlanInput[] = [];
  for (const [index, plan] of plans.entries()) {
    // A short search does not yield by itself.
    if (index > 0) await yieldToEventLoop();
    const onProgress = (fraction: number): void =>
      options.onProgress?.((index + fraction) / plans.length);
    records.push(...(await planProfile(plan, { ...options, onProgress })));
  }
  return records;
}

/** Brings every outdated profile up to date: the records to store, and the plans after that. */
export async function planProject(
  source: PlanningSource,
  options: Omit<PlanningOptions, 'projectId'>,
): Promise<{ records: CutPlanInput[]; plans: ProfilePlan[] }> {
  const outdatedPlans = getProfilePlans(source).filter((plan) => !plan.isUpToDate);
  const records = await planRemainingPieces(outdatedPlans, {
    ...options,
    projectId: source.projectId,
  });
  return {
    records,
    plans: getProfilePlans({ ...source, cutPlans: [...source.cutPlans, ...records] }),
  };
}
