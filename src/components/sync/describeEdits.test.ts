import { buildCatalog, buildDoor, buildProject, buildSystem } from '../../../dev/testing/factories';
import { createI18n } from '../../services/i18n/i18n';
import { describeRecords, listDifferences } from './describeEdits';

const { t } = createI18n('en');
const context = { t, language: 'en', catalog: buildCatalog() };

it('lists only the fields in which two doors differ', () => {
  const sent = buildDoor({ widthMm: 1210, heightMm: 2000, note: 'Sơn lại' });
  const stored = buildDoor({ widthMm: 1230, heightMm: 2000, note: '' });
  expect(listDifferences({ kind: 'doors', sent, stored }, context)).toEqual([
    { label: 'Width × height', sentText: '1210 × 2000', storedText: '1230 × 2000' },
    { label: 'Note', sentText: 'Sơn lại', storedText: '–' },
  ]);
});

it('names the deduction in which two systems differ', () => {
  const buildVersion = (value) =>
    buildSystem({
      constants: [{ name: 'glass', label: 'Glass deduction', value, calibration: null }],
    });
  const conflict = { kind: 'systems', sent: buildVersion(142), stored: buildVersion(144) };
  expect(listDifferences(conflict, context)).toEqual([
    { label: 'Glass deduction', sentText: '142', storedText: '144' },
  ]);
});

it('does not count a status that the edit left out as a difference', () => {
  const { status, ...sent } = buildProject();
  const stored = buildProject({ status: 'inProduction' });
  expect(listDifferences({ kind: 'projects', sent, stored }, context)).toEqual([]);
});

it('shortens a long list of names', () => {
  const doors = ['D1', 'D2', 'D3', 'D4', 'D5'].map((label) => ({ label }));
  expect(describeRecords('doors', doors, t)).toBe('Door D1, D2, D3 and 2 more');
});
