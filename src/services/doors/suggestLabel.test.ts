import { buildCatalog, buildModel } from '../../../dev/testing/factories';
import { getNextLabel, suggestLabel } from './suggestLabel';

const catalog = buildCatalog({
  models: [buildModel({ id: 'door', type: 'swing' }), buildModel({ id: 'window', type: 'window' })],
});
const buildDoors = (modelId, ...labels) => labels.map((label) => ({ modelId, label }));

it('starts windows at S1, whatever the doors are called', () => {
  expect(suggestLabel('window', buildDoors('door', 'D1', 'D2'), catalog)).toBe('S1');
});

it("continues the workshop's own numbering", () => {
  expect(suggestLabel('door', buildDoors('door', 'D1', 'T2-D09', 'Cổng'), catalog)).toBe('T2-D10');
});

it('skips a label that is in use', () => {
  expect(suggestLabel('door', buildDoors('door', 'd2', 'D1'), catalog)).toBe('D3');
});

it('numbers the copy of a label without a number', () => {
  expect(getNextLabel('Cổng', buildDoors('door', 'Cổng'))).toBe('Cổng 2');
});

it('shortens the copy of a label of the maximum length', () => {
  expect(getNextLabel('a'.repeat(200), [])).toBe(`${'a'.repeat(198)} 2`);
});
