import {
  buildCatalog,
  buildModel,
  buildProfile,
  buildRule,
  buildSystem,
} from '../../../dev/testing/factories';
import { duplicateSystem } from './duplicate';

function createSystemCopy(records = {}) {
  let idCount = 0;
  return duplicateSystem(buildSystem(), buildCatalog(records), () => `copy-${++idCount}`);
}

it('points the copied rules at the copied profiles', () => {
  const { profiles, models } = createSystemCopy();
  expect(profiles).toMatchObject([{ id: 'copy-2', systemId: 'copy-1' }]);
  expect(models).toMatchObject([
    { systemId: 'copy-1', rules: [{ refId: 'copy-2' }, { refId: 'copy-2' }] },
  ]);
});

it('keeps references to shared glass and accessories', () => {
  const rules = [
    buildRule({ kind: 'glass', refId: null }),
    buildRule({ kind: 'accessory', refId: 'accessory-1' }),
  ];
  const { models } = createSystemCopy({ models: [buildModel({ rules })] });
  expect(models[0].rules.map(({ refId }) => refId)).toEqual([null, 'accessory-1']);
});

it('copies nothing from another system', () => {
  const { profiles, models } = createSystemCopy({
    profiles: [buildProfile({ systemId: 'system-2' })],
    models: [buildModel({ systemId: 'system-2' })],
  });
  expect([...profiles, ...models]).toEqual([]);
});
