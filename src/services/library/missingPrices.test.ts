import {
  buildAccessory,
  buildCatalog,
  buildGlassType,
  buildProfile,
  buildSystem,
} from '../../../dev/testing/factories';
import { fillPrices, listMissingPrices, selectPricedRecords } from './missingPrices';

function buildRecords(overrides) {
  return { profiles: [], glassTypes: [], accessories: [], ...overrides };
}

function fillEveryField(records, value) {
  const values = Object.fromEntries(listMissingPrices(records).map(({ key }) => [key, value]));
  return fillPrices(records, values);
}

test('asks for one price per kg for all profiles of a system and material', () => {
  const profiles = [
    buildProfile({ id: 'frame', price: null }),
    buildProfile({ id: 'sash', price: null }),
    buildProfile({ id: 'steel', price: null, material: 'steel' }),
    buildProfile({ id: 'other', price: null, systemId: 'system-2' }),
  ];

  expect(listMissingPrices(buildRecords({ profiles }))).toHaveLength(3);
});

test('asks for a weight only where the price is per kg', () => {
  const profiles = [
    buildProfile({ id: 'by-weight', kgPerM: null }),
    buildProfile({ id: 'by-bar', kgPerM: null, priceMode: 'perBar' }),
  ];

  expect(listMissingPrices(buildRecords({ profiles }))).toMatchObject([
    { kind: 'weight', record: { id: 'by-weight' } },
  ]);
});

test('does not count a price of 0 as missing', () => {
  const accessories = [buildAccessory({ unitPrice: 0 })];

  expect(listMissingPrices(buildRecords({ accessories }))).toEqual([]);
});

test('gives the price per kg only to profiles that have none', () => {
  const profiles = [
    buildProfile({ id: 'a', price: null }),
    buildProfile({ id: 'b', price: 95_000 }),
  ];

  const records = fillEveryField(buildRecords({ profiles }), 128_000);

  expect(records.profiles.map(({ price }) => price)).toEqual([128_000, 95_000]);
});

test('leaves a price missing when its field is empty', () => {
  const glassTypes = [buildGlassType({ pricePerM2: null })];

  expect(fillEveryField(buildRecords({ glassTypes }), null).glassTypes[0].pricePerM2).toBeNull();
});

test('leaves out inactive records and the profiles of inactive systems', () => {
  const catalog = buildCatalog({
    systems: [buildSystem({ active: false })],
    glassTypes: [buildGlassType({ active: false })],
    accessories: [buildAccessory({ active: false })],
  });

  expect(selectPricedRecords(catalog)).toEqual(buildRecords({}));
});
