import { createI18n } from '../../services/i18n/i18n';
import { summarizeChanges } from './describeChanges';

const { t } = createI18n('en');
const FRAME_PRICE = { kind: 'price', name: 'F100' } as const;

it('names a single changed price', () => {
  expect(summarizeChanges([FRAME_PRICE], t)).toBe('The price of F100 changed');
});

it('counts several changed prices', () => {
  const changes = [FRAME_PRICE, { ...FRAME_PRICE, name: 'S200' }];
  expect(summarizeChanges(changes, t)).toBe('2 material prices changed');
});

it('names the first of several kinds of change', () => {
  const changes = [{ kind: 'kerf', name: '' } as const, FRAME_PRICE];
  expect(summarizeChanges(changes, t)).toBe('The kerf changed (1 more change)');
});
