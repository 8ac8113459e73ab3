import { buildCatalog, buildGlassType, buildModel } from '../../../dev/testing/factories';
import { filterModels, listSelectable, sortByName } from './listing';

const getNames = (records) => records.map(({ name }) => name);

function findModelNames(models, filter = {}) {
  return getNames(
    filterModels(models, buildCatalog().systems, {
      systemId: null,
      type: null,
      query: '',
      ...filter,
    }),
  );
}

it('sorts numbers in names by value', () => {
  const glassTypes = ['Kính 10', 'Kính 8'].map((name) => buildGlassType({ name }));
  expect(getNames(sortByName(glassTypes))).toEqual(['Kính 8', 'Kính 10']);
});

it('offers an inactive record only while it is selected', () => {
  const glassTypes = ['a', 'b'].map((id) => buildGlassType({ id, name: id, active: false }));
  expect(getNames(listSelectable(glassTypes, 'b'))).toEqual(['b']);
});

it('lists models by sortIndex, with inactive ones last', () => {
  const models = [
    buildModel({ name: 'A', sortIndex: 0, active: false }),
    buildModel({ name: 'B', sortIndex: 2 }),
    buildModel({ name: 'C', sortIndex: 1 }),
  ];
  expect(findModelNames(models)).toEqual(['C', 'B', 'A']);
});

it('finds a model by words in any order, without diacritics', () => {
  const models = ['Cửa đi 2 cánh', 'Cửa sổ 2 cánh'].map((name) => buildModel({ name }));
  expect(findModelNames(models, { query: 'canh di' })).toEqual(['Cửa đi 2 cánh']);
});

it('filters models by system and type', () => {
  const models = [
    buildModel({ name: 'A', type: 'swing' }),
    buildModel({ name: 'B', type: 'fixed' }),
    buildModel({ name: 'C', type: 'swing', systemId: 'system-2' }),
  ];
  expect(findModelNames(models, { systemId: 'system-1', type: 'swing' })).toEqual(['A']);
});
