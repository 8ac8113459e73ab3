import * as fc from 'fast-check';

import { buildWorkshop } from '../../../../dev/testing/factories';
import {
  buildDoorWithPieces,
  buildPlanningSource,
  mergeSources,
  storeMarks,
  storePlans,
} from '../../../../dev/testing/planning';
import { createCutMarks, getProfilePlans, isBarCut } from '.';

const OPTIONS = { seed: 4, numRuns: 200 };

const labelArbitrary = fc.constantFrom('D1', 'D2', 'D3');
// Few lengths, so that doors often share one. 6001 is oversize.
const pieceArbitrary = fc.tuple(
  fc.constantFrom(600, 1200, 1990, 2990, 5998, 6001),
  fc.integer({ min: 1, max: 3 }),
);
const stepArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('saveDoor'),
    label: labelArbitrary,
    pieces: fc.array(pieceArbitrary, { minLength: 1, maxLength: 3 }),
    qty: fc.integer({ min: 1, max: 3 }),
    color: fc.constantFrom('White', 'White', 'Brown'),
  }),
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('toggleBar'), index: fc.nat(99) }) },
  fc.record({ kind: fc.constantFrom('deleteDoor', 'renameDoor'), label: labelArbitrary }),
  fc.record({ kind: fc.constant('setKerf'), kerfMm: fc.constantFrom(5, 12) }),
);
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });

function listBars(source) {
  return getProfilePlans(source).flatMap((plan) =>
    plan.barGroups.flatMap((group) => group.bars.map((bar) => ({ ...bar, group, plan }))),
  );
}

function applyStep(source, step) {
  const otherDoors = source.doors.filter((door) => door.id !== step.label);
  switch (step.kind) {
    case 'saveDoor': {
      const door = buildDoorWithPieces(step.label, step.pieces, {
        qty: step.qty,
        color: step.color,
      });
      return { ...source, doors: [...otherDoors, door] };
    }
    case 'deleteDoor':
      return { ...source, doors: otherDoors };
    case 'renameDoor': {
      const relabelDoor = (door) =>
        door.id === step.label ? { ...door, label: `Z${door.label}` } : door;
      return { ...source, doors: source.doors.map(relabelDoor) };
    }
    case 'setKerf':
      return { ...source, workshop: buildWorkshop({ kerfMm: step.kerfMm }) };
    case 'toggleBar': {
      const bars = listBars(source);
      const bar = bars[step.index % bars.length];
      return bar ? storeMarks(source, createCutMarks([bar], !isBarCut(bar))) : source;
    }
  }
}

async function applySteps(steps, source = buildPlanningSource({ doors: [] })) {
  for (const step of steps) source = await storePlans(applyStep(source, step));
  return source;
}

/** Required minus cut, planned and flagged pieces, by color, door and length. Zeros are left out. */
function findImbalances(source) {
  const balances = new Map();
  const addPieces = (color, { doorId, lengthMm }, count) => {
    const key = `${color}/${doorId}/${lengthMm}`;
    balances.set(key, (balances.get(key) ?? 0) + count);
  };
  for (const door of source.doors) {
    for (const part of door.parts)
      addPieces(door.color, { ...part, doorId: door.id }, part.count * door.qty);
  }
  for (const { color, ...plan } of getProfilePlans(source)) {
    for (const { pieces, bars } of plan.barGroups) {
      for (const piece of pieces) addPieces(color, piece, -bars.length);
    }
    for (const piece of plan.oversizePieces) addPieces(color, piece, -piece.pieceCount);
    for (const piece of plan.surplusPieces) addPieces(color, piece, piece.pieceCount);
    for (const piece of plan.reassignedPieces) {
      addPieces(color, piece, piece.pieceCount);
      addPieces(color, piece.target, -piece.pieceCount);
    }
  }
  return [...balances].filter(([, balance]) => balance !== 0);
}

function describeBars(bars) {
  return bars.map(({ plan, barIndex, group }) => `${plan.key} ${barIndex} ${group.key}`).sort();
}

async function mergeOfflineDevices(sharedSteps, firstSteps, secondSteps) {
  const shared = await applySteps(sharedSteps);
  return mergeSources(await applySteps(firstSteps, shared), await applySteps(secondSteps, shared));
}

test('every needed piece is cut, planned or flagged exactly once', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    expect(findImbalances(await applySteps(steps))).toEqual([]);
  });
  await fc.assert(property, OPTIONS);
});

test('no edit changes a cut bar', async () => {
  const editArbitrary = stepArbitrary.filter((step) => step.kind !== 'toggleBar');
  const property = fc.asyncProperty(stepsArbitrary, editArbitrary, async (steps, edit) => {
    const before = await applySteps(steps);
    const after = await applySteps([edit], before);

    expect(describeBars(listBars(after).filter(isBarCut))).toEqual(
      describeBars(listBars(before).filter(isBarCut)),
    );
  });
  await fc.assert(property, OPTIONS);
});

test('marking a bar as cut rearranges nothing', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const before = await applySteps(steps);
    const lastUncutBars = listBars(before)
      .filter((bar) => !isBarCut(bar))
      .slice(-2);

    const after = await storePlans(storeMarks(before, createCutMarks(lastUncutBars, true)));

    expect(describeBars(listBars(after))).toEqual(describeBars(listBars(before)));
  });
  await fc.assert(property, OPTIONS);
});

test('pieces balance after two offline devices merge', async () => {
  const arbitraries = [stepsArbitrary, stepsArbitrary, stepsArbitrary];
  const property = fc.asyncProperty(...arbitraries, async (shared, first, second) => {
    const merged = await mergeOfflineDevices(shared, first, second);

    expect(findImbalances(await storePlans(merged))).toEqual([]);
  });
  await fc.assert(property, { ...OPTIONS, numRuns: 80 });
});

test('one more plan settles a merge, so devices do not replan in a loop', async () => {
  const arbitraries = [stepsArbitrary, stepsArbitrary, stepsArbitrary];
  const property = fc.asyncProperty(...arbitraries, async (shared, first, second) => {
    const merged = await storePlans(await mergeOfflineDevices(shared, first, second));
    const onOtherDevice = { ...merged, cutPlans: [...merged.cutPlans].reverse() };

    expect(getProfilePlans(onOtherDevice).filter((plan) => !plan.isUpToDate)).toEqual([]);
  });
  await fc.assert(property, { ...OPTIONS, numRuns: 80 });
});
