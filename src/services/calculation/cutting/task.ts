import { throwIfAborted, yieldToEventLoop } from '../../../utils';

/**
 * An interruptible computation. After each short step it yields the work that the step took, in
 * units of about one inner-loop iteration. Steps outside the search yield 0.
 */
export type Task<Result> = Generator<number, Result, void>;

const YIELD_INTERVAL_MS = 20;

/** Runs `task` until it returns or has used `workLimit`. */
export function* limitWork(task: Task<void>, workLimit: number): Task<void> {
  let totalWork = 0;
  for (const work of task) {
    totalWork += work;
    if (totalWork >= workLimit) return;
    yield work;
  }
}

/**
 * Runs `task` to its end. It passes the work so far to `onYield` whenever it yields to the event
 * loop. The clock decides only when that happens, so it cannot change the result.
 */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onYield }: { signal?: AbortSignal; onYield?: (totalWork: number) => void } = {},
): Promise<Result> {
  throwIfAborted(signal);
  let totalWork = 0;
  let nextYieldTimeMs = performance.now() + YIELD_INTERVAL_MS;
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    totalWork += step.value;
    if (performance.now() >= nextYieldTimeMs) {
      onYield?.(totalWork);
      await yieldToEventLoop();
      throwIfAborted(signal);
      nextYieldTimeMs = performance.now() + YIELD_INTERVAL_MS;
    }
  }
}
