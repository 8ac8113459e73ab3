import { buildCatalog, buildProfile, TEST_TIME } from '../../../../dev/testing/factories';
import {
  buildDoorWithPieces,
  buildPlanningSource,
  getFirstPlan,
  markBars,
  mergeSources,
  storePlans,
} from '../../../../dev/testing/planning';
import { getProfilePlans, isBarCut, planRemainingPieces } from '.';

const D1 = buildDoorWithPieces('D1', [[2900, 2]]);
const D2 = buildDoorWithPieces('D2', [[2800, 2]]);
const D3 = buildDoorWithPieces('D3', [[2700, 2]]);
const SHORTER_D2 = buildDoorWithPieces('D2', [[2600, 2]]);
const TEN_BAR_DOOR = buildDoorWithPieces('D1', [[2990, 20]]);

function planDoors(...doors) {
  return storePlans(buildPlanningSource({ doors }));
}

/** One line per bar of the first profile, such as `2 cut: D2 2800, D2 2800`. */
function describeBars(source) {
  return getFirstPlan(source)
    .barGroups.flatMap(({ bars, pieces }) => {
      const content = pieces.map((piece) => `${piece.doorLabel} ${piece.lengthMm}`).join(', ');
      return bars.map((bar) => `${bar.barIndex + 1}${isBarCut(bar) ? ' cut' : ''}: ${content}`);
    })
    .sort();
}

function rerunPlans(source) {
  const options = { projectId: source.projectId, createdAt: TEST_TIME };
  return planRemainingPieces(getProfilePlans(source), options);
}

describe('marking', () => {
  test('needs no new plan', async () => {
    const source = markBars(await planDoors(D1, D2, D3), [2]);

    expect(getFirstPlan(source)).toMatchObject({ isUpToDate: true, cutBarCount: 1, barCount: 3 });
  });

  test('is undone by the opposite mark', async () => {
    const source = await planDoors(D1, D2);

    const undone = markBars(markBars(source, [2]), [2], false);

    expect(describeBars(undone)).toEqual(describeBars(source));
  });

  test('survives renaming the door, whose new label shows', async () => {
    const source = markBars(await planDoors(D1), [1]);

    const renamed = await storePlans({ ...source, doors: [{ ...D1, label: 'Front' }] });

    expect(describeBars(renamed)).toEqual(['1 cut: Front 2900, Front 2900']);
    expect(renamed.cutPlans).toHaveLength(1);
  });
});

describe('after a door changes', () => {
  async function shortenCutDoor() {
    const source = markBars(await planDoors(D1, D2, D3), [2]);
    return storePlans({ ...source, doors: [D1, SHORTER_D2, D3] });
  }

  test('a cut bar keeps its number and pieces, and the rest is planned around it', async () => {
    expect(describeBars(await shortenCutDoor())).toEqual([
      '1: D1 2900, D1 2900',
      '2 cut: D2 2800, D2 2800',
      '3: D3 2700, D3 2700',
      '4: D2 2600, D2 2600',
    ]);
  });

  test('cut pieces that are no longer needed are listed', async () => {
    expect(getFirstPlan(await shortenCutDoor()).surplusPieces).toMatchObject([
      { doorLabel: 'D2', lengthMm: 2800, pieceCount: 2 },
    ]);
  });

  test('a plan with such pieces is not called optimal', async () => {
    const source = markBars(await planDoors(D1, D2), [2]);

    expect(getFirstPlan({ ...source, doors: [D1] }).isOptimal).toBe(false);
  });

  test('undoing the mark of a bar that is no longer needed drops the bar', async () => {
    const undone = await storePlans(markBars(await shortenCutDoor(), [2], false));

    expect(getFirstPlan(undone)).toMatchObject({ barCount: 3, surplusPieces: [] });
  });

  test('undoing the mark of a needed bar puts it back without a new plan', async () => {
    const source = markBars(await planDoors(D1, D2), [1]);
    const edited = await storePlans({ ...source, doors: [D1, SHORTER_D2] });

    const undone = markBars(edited, [1], false);

    expect(describeBars(undone)).toEqual(['1: D1 2900, D1 2900', '2: D2 2600, D2 2600']);
  });

  test('identical bars stay merged across plans', async () => {
    const source = markBars(await planDoors(TEN_BAR_DOOR), [1, 5]);

    const edited = await storePlans({ ...source, doors: [TEN_BAR_DOOR, D3] });

    expect(getFirstPlan(edited).barGroups.map((group) => group.bars.length)).toEqual([10, 1]);
  });

  test('a spare piece goes to another door that needs its length and angles', async () => {
    const source = markBars(await planDoors(D1), [1]);

    const plan = getFirstPlan({ ...source, doors: [buildDoorWithPieces('D9', [[2900, 2]])] });

    expect(plan).toMatchObject({
      remainingPieces: [],
      surplusPieces: [],
      reassignedPieces: [{ doorLabel: 'D1', pieceCount: 2, target: { doorLabel: 'D9' } }],
    });
  });

  test('a spare piece does not stand in for one with other angles', async () => {
    const source = markBars(await planDoors(D1), [1]);
    const squareParts = D1.parts.map((part) => ({ ...part, endAngle: 90 }));

    const plan = getFirstPlan({ ...source, doors: [{ ...D1, parts: squareParts }] });

    expect(plan.remainingPieces).toMatchObject([{ endAngle: 90, pieceCount: 2 }]);
  });

  test('undoing the edit restores the plan that the cutter holds', async () => {
    const source = await planDoors(D1, D2, D3);
    const [record] = source.cutPlans;
    const reversedBars = record.bars.map((bar) => ({
      ...bar,
      firstBarIndex: 2 - bar.firstBarIndex,
    }));
    const printed = { ...source, cutPlans: [{ ...record, id: 'printed', bars: reversedBars }] };
    const edited = await storePlans({ ...printed, doors: [D1, D3] });

    const restored = await storePlans({ ...edited, doors: [D1, D2, D3] });

    expect(describeBars(restored)).toEqual(describeBars(printed));
  });
});

describe('when a color leaves the project', () => {
  const brownDoors = [{ ...D1, color: 'Brown' }];

  test('its cut pieces are still listed', async () => {
    const source = markBars(await planDoors({ ...D1, color: 'White' }), [1]);

    const plans = getProfilePlans(await storePlans({ ...source, doors: brownDoors }));

    expect(plans).toMatchObject([
      { color: 'Brown', cutBarCount: 0, barCount: 1 },
      { color: 'White', surplusPieces: [{ lengthMm: 2900, pieceCount: 2 }] },
    ]);
  });

  test('it disappears if nothing was cut', async () => {
    const source = await planDoors({ ...D1, color: 'White' });

    const plans = getProfilePlans({ ...source, doors: brownDoors });

    expect(plans.map((plan) => plan.color)).toEqual(['Brown']);
  });
});

test('a cut bar keeps its stock length when the catalog changes', async () => {
  const source = markBars(await planDoors(D1, D2), [1]);
  const catalog = buildCatalog({ profiles: [buildProfile({ stockLengthMm: 5800 })] });

  const plan = getFirstPlan(await storePlans({ ...source, catalog }));

  expect(plan.barGroups.map((group) => [group.stockLengthMm, group.offcutMm])).toEqual([
    [6000, 190],
    [5800, 190],
  ]);
});

describe('on two devices', () => {
  test('marking the same bar of ten offline cuts one and leaves nine', async () => {
    const first = markBars(await planDoors(TEN_BAR_DOOR), [1]);
    const second = markBars(await planDoors(TEN_BAR_DOOR), [1]);

    const plan = getFirstPlan(mergeSources(first, second));

    expect(plan).toMatchObject({ isUpToDate: true, cutBarCount: 1, barCount: 10 });
  });

  test('marks of different bars add up', async () => {
    const first = markBars(await planDoors(TEN_BAR_DOOR), [1]);
    const second = markBars(await planDoors(TEN_BAR_DOOR), [2]);

    expect(getFirstPlan(mergeSources(first, second)).cutBarCount).toBe(2);
  });

  test('a bar that is the same in an old and a new plan is cut once', async () => {
    const source = await planDoors(D1, D2);
    const edited = await storePlans({ ...source, doors: [D1, SHORTER_D2] });

    const merged = mergeSources(markBars(source, [1]), markBars(edited, [1]));

    expect(describeBars(merged)).toEqual(['1 cut: D1 2900, D1 2900', '2: D2 2600, D2 2600']);
  });

  test('a late mark on a superseded plan counts and keeps its number', async () => {
    const source = await planDoors(D1, D2, D3);
    const edited = await storePlans({ ...source, doors: [D2, D3] });

    const merged = await storePlans(mergeSources(markBars(source, [2]), edited));

    expect(describeBars(merged)).toEqual(['1: D3 2700, D3 2700', '2 cut: D2 2800, D2 2800']);
  });
});

describe('a re-run', () => {
  test('leaves a plan alone that it cannot improve', async () => {
    const source = markBars(await planDoors(D1, D2, D3), [2]);

    expect(await rerunPlans(source)).toEqual([]);
  });

  test('replaces a plan that has more bars than it needs', async () => {
    const source = await planDoors(D1);
    const [record] = source.cutPlans;
    const [bar] = record.bars;
    const wastefulBar = { ...bar, barCount: 2, pieces: bar.pieces.slice(1), offcutMm: 3095 };

    const records = await rerunPlans({
      ...source,
      cutPlans: [{ ...record, id: 'wasteful', bars: [wastefulBar] }],
    });

    expect(records).toMatchObject([{ sequence: 2, bars: [{ barCount: 1 }] }]);
  });
});
