import { buildCutPart } from '../../../../dev/testing/factories';
import { findSizeChanges } from '.';

const rail = buildCutPart();
const jamb = buildCutPart({ partName: 'Jamb', lengthMm: 2000 });
const pane = { glassTypeId: 'glass-1', partName: 'Pane', widthMm: 716, heightMm: 2009, count: 1 };

function compareParts(before, after) {
  return findSizeChanges({ parts: before, panes: [] }, { parts: after, panes: [] });
}

it('ignores the order and the names of parts', () => {
  expect(compareParts([rail, jamb], [jamb, { ...rail, partName: 'Head' }])).toEqual([]);
});

it.each([{ lengthMm: 1201 }, { count: 1 }, { endAngle: 90 }, { profileId: 'profile-2' }])(
  'pairs a part with its version that has %j',
  (change) => {
    expect(compareParts([rail, jamb], [{ ...rail, ...change }, jamb])).toMatchObject([
      { kind: 'part', before: rail, after: change },
    ]);
  },
);

it('lists a removed part and an added one', () => {
  expect(compareParts([rail], [jamb])).toMatchObject([
    { before: rail, after: null },
    { before: null, after: jamb },
  ]);
});

it('reports a pane of another glass type', () => {
  const after = { ...pane, glassTypeId: 'glass-2' };
  expect(
    findSizeChanges({ parts: [], panes: [pane] }, { parts: [], panes: [after] }),
  ).toMatchObject([{ kind: 'pane', before: pane, after }]);
});
