import { buildDoor, buildSnapshot } from '../../../dev/testing/factories';
import { copyDoor } from './doorRecords';

it('does not pass the choice to keep old lengths on to a copy', () => {
  const door = buildDoor({ snapshot: buildSnapshot({ keptFormulaDigest: 'new-formulas' }) });
  expect(copyDoor(door, 'door-2', [door]).snapshot.keptFormulaDigest).toBeNull();
});
