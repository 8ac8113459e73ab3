import { buildDoor, buildSnapshot } from '../../../dev/testing/factories';
import { describeVaryingMaterials } from './describeMaterials';

function describeDoors(...overrides) {
  const doors = overrides.map((door, index) => buildDoor({ id: `door-${index}`, ...door }));
  return [...describeVaryingMaterials(doors).values()];
}

it('describes nothing when all doors share their materials', () => {
  expect(describeDoors({ color: 'Grey' }, { color: 'Grey' })).toEqual(['', '']);
});

it('names the colors when they differ', () => {
  expect(describeDoors({ color: 'Grey' }, { color: 'White' })).toEqual(['Grey', 'White']);
});

it('names the glass types when they differ', () => {
  const glassTypes = [{ id: 'glass-1', name: 'Tempered', thicknessMm: 8, pricePerM2: null }];
  const snapshot = buildSnapshot({ glassTypes });
  expect(describeDoors({}, { snapshot })).toEqual(['', 'Tempered 8 mm']);
});

it("names a system other than the first door's on its own line", () => {
  const upvcDoor = { color: 'White', snapshot: buildSnapshot({ systemName: 'uPVC' }) };
  expect(describeDoors({ color: 'Grey' }, upvcDoor)).toEqual(['Grey', 'White\nuPVC']);
});
