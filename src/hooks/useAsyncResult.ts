import { useEffect, useState } from 'react';

export type AsyncTask<T> = (signal: AbortSignal) => Promise<T>;

type Outcome<T> = { task: AsyncTask<T> } & ({ value: T } | { error: unknown });

/**
 * Runs a memoized calculation, and aborts it when `task` changes. `value` is the latest result,
 * which belongs to an earlier task until `isCurrent` is true. A failure goes to the error boundary.
 */
export function useAsyncResult<T>(task: AsyncTask<T> | null): {
  value: T | null;
  isCurrent: boolean;
} {
  const [outcome, setOutcome] = useState<Outcome<T> | null>(null);

  useEffect(() => {
    if (!task) return;
    const controller = new AbortController();
    const storeOutcome = (newOutcome: Outcome<T>): void => {
      if (!controller.signal.aborted) setOutcome(newOutcome);
    };
    task(controller.signal).then(
      (value) => storeOutcome({ task, value }),
      (error: unknown) => storeOutcome({ task, error }),
    );
    return () => controller.abort();
  }, [task]);

  if (outcome && 'error' in outcome) throw outcome.error;
  return { value: outcome?.value ?? null, isCurrent: outcome !== null && outcome.task === task };
}
