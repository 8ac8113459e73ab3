import { buildDoor, buildSnapshot } from '../../../dev/testing/factories';
import { describeVaryingMaterials } from './describeMaterials';

function describeDoors(...overrides) {
  const doors = overrides.map((door, index) => buildDoor({ id: `door-${index}`, ...door }));
  return [...describeVaryingMaterials(doors).values()];
}

it('describes nothing when all doors share their materials', () => {
  expect(describeDoors({ color: 'Grey' }, { color: 'Grey' })).toEqual(['', '']);
});

it('names only the materials that differ', () => {
  expect(describeDoors({ color: 'Grey' }, { color: 'White' })).toEqual(['Grey', 'White']);
});

it('names the system and the glass when both differ', () => {
  const glassTypes = [{ id: 'glass-1', name: 'Tempered', thicknessMm: 8, pricePerM2: null }];
  const snapshot = buildSnapshot({ systemName: 'uPVC', glassTypes });
  expect(describeDoors({}, { snapshot })).toEqual(['Test system', 'uPVC · Tempered']);
});
