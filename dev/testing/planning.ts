/** Steps of a cutting job for tests. Each returns the project's next state, as the store would. */
import type { CutMarkInput, Door } from '../../src/services/api/records';
import {
  createCutMarks,
  getProfilePlans,
  type PlanningSource,
  planProject,
  type ProfilePlan,
} from '../../src/services/calculation/planning';
import { buildCatalog, buildCutPart, buildDoor, buildWorkshop, TEST_TIME } from './factories';

/** A door whose id is its label, with `count` pieces of each `lengthMm` per set. */
export function buildDoorWithPieces(
  label: string,
  pieces: [lengthMm: number, count: number][],
  overrides: Partial<Door> = {},
): Door {
  const parts = pieces.map(([lengthMm, count]) => buildCutPart({ lengthMm, count }));
  return buildDoor({ id: label, label, parts, ...overrides });
}

export function buildPlanningSource(overrides: Partial<PlanningSource> = {}): PlanningSource {
  return {
    projectId: 'project-1',
    doors: [buildDoor()],
    cutPlans: [],
    cutMarks: [],
    catalog: buildCatalog(),
    workshop: buildWorkshop(),
    ...overrides,
  };
}

export async function storePlans(source: PlanningSource): Promise<PlanningSource> {
  const { records } = await planProject(source, { createdAt: TEST_TIME });
  return { ...source, cutPlans: [...source.cutPlans, ...records] };
}

export function storeMarks(source: PlanningSource, marks: readonly CutMarkInput[]): PlanningSource {
  const entries = [...source.cutMarks, ...marks].map(
    (mark) => [`${mark.planId}:${mark.barIndex}`, mark] as const,
  );
  return { ...source, cutMarks: [...new Map(entries).values()] };
}

export function getFirstPlan(source: PlanningSource): ProfilePlan {
  const [plan] = getProfilePlans(source);
  if (!plan) throw new Error('source has no profile to plan');
  return plan;
}

/** Marks the bars of the first profile that have these one-based numbers. */
export function markBars(source: PlanningSource, numbers: number[], isCut = true): PlanningSource {
  const bars = getFirstPlan(source)
    .barGroups.flatMap((group) => group.bars)
    .filter((bar) => numbers.includes(bar.barIndex + 1));
  return storeMarks(source, createCutMarks(bars, isCut));
}

/** The state after two devices have synced: `second`'s doors, and the plans and marks of both. */
export function mergeSources(first: PlanningSource, second: PlanningSource): PlanningSource {
  const entries = [...second.cutPlans, ...first.cutPlans].map((plan) => [plan.id, plan] as const);
  const cutPlans = [...new Map(entries).values()];
  return storeMarks({ ...second, cutPlans, cutMarks: first.cutMarks }, second.cutMarks);
}
