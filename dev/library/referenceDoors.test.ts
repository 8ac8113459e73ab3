import { loadLibrary } from './loadLibrary';
import { findDifferences, readReferenceDoors, REFERENCE_DOORS_PATH } from './referenceDoors';

const library = loadLibrary();
const doors = readReferenceDoors(REFERENCE_DOORS_PATH);

test('holds all 15 reference doors', () => {
  expect(doors).toHaveLength(15);
});

test.each(doors)('reproduces sheet $id: $systemKey $modelKey', (door) => {
  expect(findDifferences(library, door)).toEqual([]);
});

test('reports a pane that differs by 1 mm', () => {
  const door = { ...doors[0], expectedPanes: [{ widthMm: 717, heightMm: 2009, paneCount: 1 }] };

  expect(findDifferences(library, door)).toEqual([
    'glass 717×2009: expected 1, calculated 0',
    'glass 716×2009: expected 0, calculated 1',
  ]);
});

test('reports a model that the system lacks', () => {
  expect(findDifferences(library, { ...doors[0], modelKey: 'folding-6' })).toEqual([
    'Xingfa 55 has no model "folding-6".',
  ]);
});

test('reports a model that needs calibration', () => {
  const door = { ...doors[0], modelKey: 'sliding-3' };

  expect(findDifferences(library, door)).toEqual([
    expect.stringContaining('sliding3SashWidthDeduction'),
  ]);
});
