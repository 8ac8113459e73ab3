import { limitWork, runTask } from './task';

const STEP_DURATION_MS = 8;

/** Each step takes 8 ms on a mocked clock and reports one unit of work. */
function* createSlowTask(stepCount, onStep = () => {}) {
  for (let step = 1; step <= stepCount; step++) {
    jest.mocked(performance.now).mockReturnValue(step * STEP_DURATION_MS);
    onStep(step);
    yield 1;
  }
  return 'done';
}

beforeEach(() => {
  jest.spyOn(performance, 'now').mockReturnValue(0);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('starts no timer for a short task', async () => {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  await runTask(createSlowTask(2));
  expect(setTimeoutSpy).not.toHaveBeenCalled();
});

test('yields to the event loop after each 20 ms', async () => {
  const onYield = jest.fn();
  await runTask(createSlowTask(10), { onYield });
  expect(onYield.mock.calls).toEqual([[3], [6], [9]]);
});

test('takes no further step after an abort', async () => {
  const controller = new AbortController();
  const onStep = jest.fn();
  const result = runTask(createSlowTask(10, onStep), { signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(onStep).toHaveBeenCalledTimes(3);
});

test('limitWork stops a task at its limit', async () => {
  const onStep = jest.fn();
  await runTask(limitWork(createSlowTask(10, onStep), 4));
  expect(onStep).toHaveBeenCalledTimes(4);
});
