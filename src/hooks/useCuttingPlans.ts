import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import type { Door } from '../services/api/records';
import {
  getProfilePlans,
  planRemainingPieces,
  type ProfilePlan,
} from '../services/calculation/planning';
import { useCatalog } from './useCatalog';
import { useEdits } from './useEdits';
import { useProjectContents } from './useProjectContents';
import { useServices } from './useServices';
import { useWorkshop } from './useWorkshop';

export interface CuttingPlansView {
  /** `ready` means that every plan is stored and up to date. */
  status: 'loading' | 'unavailable' | 'planning' | 'failed' | 'ready';
  doors: readonly Door[];
  plans: ProfilePlan[];
  /** From 0 to 1 while `planning`. */
  progress: number;
  /** Why the status is `failed`. Null when the server refused the plan. */
  error: unknown;
  retry: () => void;
  /** Searches every profile again. `onDone` learns whether a plan with fewer bars was stored. */
  rerun: (onDone: (isImproved: boolean) => void) => void;
}

/** Progress renders the screen, so it is reported in this many steps. */
const PROGRESS_STEP_COUNT = 50;

/**
 * A project's cutting plans. While the screen is focused, outdated profiles are planned and
 * stored. A change of the doors, marks or stock, or leaving the screen, cancels the search.
 */
export function useCuttingPlans(projectId: string): CuttingPlansView {
  const contents = useProjectContents(projectId);
  const { profiles } = useCatalog();
  const { kerfMm, endTrimMm } = useWorkshop();
  const { saveCutPlans } = useEdits();
  const { getTimeMs } = useServices();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState(0);
  const [rerunRequest, setRerunRequest] = useState<{ onDone: (isImproved: boolean) => void }>();
  const [failure, setFailure] = useState<{ plans: ProfilePlan[]; error: unknown }>();
  const savedPlanIds = useRef(new Set<string>());

  const { doors, cutPlans, cutMarks } = contents;
  const plans = useMemo(
    () =>
      getProfilePlans({
        projectId,
        doors,
        cutPlans,
        cutMarks,
        catalog: { profiles },
        workshop: { kerfMm, endTrimMm },
      }),
    [projectId, doors, cutPlans, cutMarks, profiles, kerfMm, endTrimMm],
  );
  const hasFailed = failure?.plans === plans;
  const needsPlanning = rerunRequest !== undefined || plans.some((plan) => !plan.isUpToDate);

  useEffect(() => {
    if (!isFocused || !needsPlanning || hasFailed) return;
    const controller = new AbortController();
    const { signal } = controller;

    async function storeNextPlans(): Promise<void> {
      const records = await planRemainingPieces(
        plans.filter((plan) => rerunRequest !== undefined || !plan.isUpToDate),
        {
          projectId,
          createdAt: new Date(getTimeMs()).toISOString(),
          signal,
          onProgress: (fraction) =>
            setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
        },
      );
      if (signal.aborted) return;
      // A saved plan is needed again only if the server refused it, and would refuse it forever.
      if (records.some(({ id }) => savedPlanIds.current.has(id))) {
        setFailure({ plans, error: null });
        return;
      }
      if (records.length > 0) await saveCutPlans(records);
      records.forEach(({ id }) => savedPlanIds.current.add(id));
      setProgress(0);
      setRerunRequest(undefined);
      rerunRequest?.onDone(records.length > 0);
    }

    storeNextPlans().catch((error: unknown) => {
      if (!signal.aborted) setFailure({ plans, error });
    });
    return () => controller.abort();
  }, [
    isFocused,
    needsPlanning,
    hasFailed,
    plans,
    rerunRequest,
    projectId,
    getTimeMs,
    saveCutPlans,
  ]);

  function getStatus(): CuttingPlansView['status'] {
    if (contents.status !== 'ready') return contents.status;
    if (hasFailed) return 'failed';
    return needsPlanning ? 'planning' : 'ready';
  }

  function retry(): void {
    savedPlanIds.current.clear();
    setFailure(undefined);
    contents.retry();
  }

  return {
    status: getStatus(),
    doors,
    plans,
    progress,
    error: hasFailed ? failure.error : null,
    retry,
    rerun: (onDone) => setRerunRequest({ onDone }),
  };
}
