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

async function planProfile(plan: ProfilePlan, options: PlanningOptions): Promise<CutPlanInput[]> {
  const { profileId, color, stock, remainingPieces } = plan;
  const { projectId, createdAt, signal } = options;
  const result = await optimizeCutsCached(remainingPieces, stock, options);
  const { patterns, unplacedPieces } = assignPieces(result.patterns, remainingPieces);

  // The cutter may hold the current plan on paper, so a valid one gives way only to a better one.
  const newBarCount = patterns.reduce((count, pattern) => count + pattern.barCount, 0);
  if (plan.isUpToDate && newBarCount >= plan.barCount - plan.cutBarCount) return [];

  // The bound is for the whole job, so that it still holds after a mark is undone.
  const { lowerBoundBarCount } = await optimizeCutsCached(plan.requiredPieces, stock, { signal });
  const bars = numberBars(plan, patterns);
  return createPlanRecords({
    projectId,
    profileId,
    color,
    sequence: plan.sequence + 1,
    ...stock,
    bars,
    oversizePieces: unplacedPieces,
    lowerBoundBarCount,
    yieldPct: calculateYieldPct(bars.map((pattern) => ({ ...pattern, ...stock }))),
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
