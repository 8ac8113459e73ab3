import {
  buildAccessory,
  buildCatalog,
  buildProfile,
  buildSystem,
} from '../../../dev/testing/factories';
import { calculateAccessorySetPrice, summarizeSystem } from './summaries';

const { accessories } = buildCatalog({
  accessories: [
    buildAccessory({ id: 'hinge', unitPrice: 80_000 }),
    buildAccessory({ id: 'gasket', unitPrice: 330 }),
    buildAccessory({ id: 'lock', unitPrice: null }),
  ],
});

it('prices a set exactly, with fractional quantities', () => {
  const items = [
    { accessoryId: 'hinge', quantity: 3 },
    { accessoryId: 'gasket', quantity: 0.35 },
  ];
  expect(calculateAccessorySetPrice(items, accessories)).toBe(240_116);
});

it('gives a set no price while one accessory has none', () => {
  const items = [
    { accessoryId: 'hinge', quantity: 3 },
    { accessoryId: 'lock', quantity: 1 },
  ];
  expect(calculateAccessorySetPrice(items, accessories)).toBeNull();
});

it('counts a missing weight only for a profile priced per kg', () => {
  const profiles = [
    buildProfile({ id: 'a', kgPerM: null }),
    buildProfile({ id: 'b', kgPerM: null, priceMode: 'perBar' }),
  ];
  expect(summarizeSystem(buildSystem(), buildCatalog({ profiles })).unpricedProfileCount).toBe(1);
});
