import { RECORD_KINDS, type InputByKind, type RecordKind } from '../../src/services/api/kinds';
import type { WorkshopInput } from '../../src/services/api/records';
import type { Login } from '../demo/login';
import type { FakeApi } from './createFakeApi';
import type { FakeWorkshop } from './FakeWorkshop';

export type WorkshopRecords = { workshop: WorkshopInput } & {
  [K in Exclude<RecordKind, 'workshop'>]?: InputByKind[K][];
};

/** Creates a workshop with `records`, and an account for each login. The first is its owner. */
export function seedWorkshop(
  { database }: FakeApi,
  [owner, ...members]: [Login, ...Login[]],
  records: WorkshopRecords,
): FakeWorkshop {
  const workshop = database.addWorkshop(
    database.addUser(owner.email, owner.password),
    records.workshop,
  );
  for (const { email, password } of members) {
    database.addMember(workshop, database.addUser(email, password), 'member');
  }
  for (const kind of RECORD_KINDS) {
    if (kind !== 'workshop') workshop.save(kind, records[kind] ?? []);
  }
  return workshop;
}
