import { countBars } from '../../../../dev/testing/cuttingPlans';
import { optimizeCuts } from './optimizeCuts';

function buildProblem(countByLength, overrides = {}) {
  const pieces = Object.entries(countByLength).map(([lengthMm, pieceCount]) => ({
    lengthMm: Number(lengthMm),
    pieceCount,
  }));
  return { stockLengthMm: 6000, kerfMm: 5, pieces, ...overrides };
}

const REAL_JOB = {
  2410: 2,
  2405: 4,
  2400: 2,
  2395: 2,
  2390: 2,
  1805: 2,
  1800: 6,
  1795: 2,
  1790: 2,
  1785: 2,
  1500: 2,
};

afterEach(() => {
  jest.restoreAllMocks();
});

describe('kerf', () => {
  test('fits 3 × 1995 on one bar', async () => {
    const { patterns } = await optimizeCuts(buildProblem({ 1995: 3 }));
    expect(patterns).toEqual([{ lengthsMm: [1995, 1995, 1995], barCount: 1 }]);
  });

  test('needs two bars for 3 × 2000', async () => {
    const { patterns } = await optimizeCuts(buildProblem({ 2000: 3 }));
    expect(patterns).toEqual([
      { lengthsMm: [2000, 2000], barCount: 1 },
      { lengthsMm: [2000], barCount: 1 },
    ]);
  });

  test('gives a piece that fits only without its kerf a bar alone', async () => {
    const { patterns } = await optimizeCuts(buildProblem({ 5995: 1, 6000: 1 }));
    expect(patterns).toEqual([
      { lengthsMm: [6000], barCount: 1 },
      { lengthsMm: [5995], barCount: 1 },
    ]);
  });

  test('flags a piece longer than the stock and leaves it out', async () => {
    expect(await optimizeCuts(buildProblem({ 6001: 2 }))).toEqual({
      patterns: [],
      oversizePieces: [{ lengthMm: 6001, pieceCount: 2 }],
      lowerBoundBarCount: 0,
    });
  });
});

describe('bar count', () => {
  test('proves that 3 × 3100 need three bars although they total 9.3 m', async () => {
    expect(await optimizeCuts(buildProblem({ 3100: 3 }))).toMatchObject({
      patterns: [{ lengthsMm: [3100], barCount: 3 }],
      lowerBoundBarCount: 3,
    });
  });

  test('keeps the plan of first-fit decreasing when no plan has fewer bars', async () => {
    const { patterns } = await optimizeCuts(buildProblem({ 1200: 2, 2000: 2 }));
    expect(patterns).toEqual([
      { lengthsMm: [2000, 2000, 1200], barCount: 1 },
      { lengthsMm: [1200], barCount: 1 },
    ]);
  });

  test('cuts 2 × 2400 and 4 × 1790 from two bars', async () => {
    const { patterns } = await optimizeCuts(buildProblem({ 2400: 2, 1790: 4 }));
    expect(patterns).toEqual([{ lengthsMm: [2400, 1790, 1790], barCount: 2 }]);
  });

  test.each([
    [5, 10],
    [10, 11],
  ])('cuts a real job at kerf %i from %i bars', async (kerfMm, expected) => {
    const result = await optimizeCuts(buildProblem(REAL_JOB, { kerfMm }));
    expect([countBars(result), result.lowerBoundBarCount]).toEqual([expected, expected]);
  });

  test('returns identical bars as one pattern', async () => {
    const { patterns } = await optimizeCuts(buildProblem({ 2990: 20 }));
    expect(patterns).toEqual([{ lengthsMm: [2990, 2990], barCount: 10 }]);
  });

  test('ignores a length with no pieces', async () => {
    expect(await optimizeCuts(buildProblem({ 1200: 0, 7000: 0 }))).toEqual({
      patterns: [],
      oversizePieces: [],
      lowerBoundBarCount: 0,
    });
  });
});

describe('scheduling', () => {
  function mockSlowClock() {
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 10));
  }

  test('gives the same plan on a slow device', async () => {
    const expected = await optimizeCuts(buildProblem(REAL_JOB));
    mockSlowClock();
    expect(await optimizeCuts(buildProblem(REAL_JOB))).toEqual(expected);
  });

  test('reports progress that never decreases and ends at 1', async () => {
    mockSlowClock();
    const fractions = [];
    await optimizeCuts(buildProblem(REAL_JOB), {
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  test('rejects for an aborted signal that has only the aborted flag', async () => {
    const result = optimizeCuts(buildProblem(REAL_JOB), { signal: { aborted: true } });
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

test.each([
  [
    buildProblem({}, { stockLengthMm: 0 }),
    'stockLengthMm must be an integer from 1 to 100000, received 0',
  ],
  [buildProblem({}, { kerfMm: -1 }), 'kerfMm must be an integer of at least 0, received -1'],
  [
    buildProblem({ 1200.5: 1 }),
    'pieces[0].lengthMm must be an integer of at least 1, received 1200.5',
  ],
  [
    buildProblem({ 1200: NaN }),
    'pieces[0].pieceCount must be an integer of at least 0, received NaN',
  ],
  [
    buildProblem({ 1200: 1e9 }),
    'The sum of pieceCount must be an integer from 0 to 50000000, received 1000000000',
  ],
])('rejects invalid input %#, naming the value', async (problem, expected) => {
  await expect(optimizeCuts(problem)).rejects.toThrow(expected);
});
