import { expect, test } from '@playwright/test';

import { runStress } from '../dev/stress/runStress';

test('three devices converge and lose no edit amid faults', async () => {
  test.slow();
  const { counts, failures } = await runStress({ seed: 1, editCount: 150 });
  expect(failures).toEqual([]);
  expect(counts.replays).toBeGreaterThan(0);
});
