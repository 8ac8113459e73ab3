import { buildCatalog, buildDoor, buildModel, buildSystem } from '../../../dev/testing/factories';
import { createDraft, createEditDraft, createRejectedDraft, openDraft } from './openDraft';

const door = buildDoor({ revision: 4 });
const editDraft = createEditDraft(door, 'vi');

function openTestDraft(input) {
  return openDraft({
    catalog: buildCatalog(),
    records: { model: buildModel(), system: buildSystem() },
    lastChoices: null,
    language: 'vi',
    createId: () => 'new-id',
    door: null,
    doors: [],
    ...input,
  });
}

it('keeps the revision at which a restored edit was opened', () => {
  const storedDraft = { ...editDraft, values: { ...editDraft.values, widthMm: '13' } };
  expect(openTestDraft({ storedDraft, door: { ...door, revision: 9 } })).toMatchObject({
    isRestored: true,
    draft: { baseRevision: 4, values: { widthMm: '13' } },
  });
});

it('ignores an edit draft that equals the stored door', () => {
  expect(openTestDraft({ storedDraft: editDraft, door: { ...door, revision: 9 } })).toMatchObject({
    isRestored: false,
    draft: { baseRevision: 9 },
  });
});

it('ignores the draft of a new door that was saved before the app closed', () => {
  const storedDraft = createDraft(door.id, null, editDraft.values);
  expect(openTestDraft({ storedDraft, doors: [door] }).draft).toMatchObject({
    doorId: 'new-id',
    values: { widthMm: '' },
  });
});

it('restores only the typed fields of an edit, over a width that was saved since', () => {
  const storedDraft = { ...editDraft, values: { ...editDraft.values, note: 'Cửa sau' } };
  const { draft } = openTestDraft({ storedDraft, door: { ...door, widthMm: 1400, revision: 9 } });
  expect(draft.values).toMatchObject({ note: 'Cửa sau', widthMm: '1400' });
});

it('opens a rejected edit of a stored door with the rejected values', () => {
  const storedDraft = createRejectedDraft({ ...door, qty: 7 }, door, 'vi');
  expect(openTestDraft({ storedDraft, door })).toMatchObject({
    isRestored: true,
    draft: { values: { qty: '7' } },
  });
});
