import { randomUUID } from 'node:crypto';

import type { EditableKind, InputByKind, RecordByKind } from '../../src/services/api/kinds';
import type { Door, Project } from '../../src/services/api/records';
import type { RecordReference } from '../../src/services/sync/deletions';
import { buildProject } from '../testing/factories';
import type { TestDevice } from '../testing/TestDevice';
import type { TestTeam } from '../testing/TestTeam';
import { getMarker, type Ledger } from './Ledger';
import type { Random } from './Random';

/** Few enough that the users often edit the same record. */
const MAX_PROJECT_COUNT = 4;
const MAX_DOOR_COUNT = 6;

type Action = () => Promise<void> | undefined;

/** Makes random edits on one device. An action returns undefined when it has nothing to act on. */
export class SimulatedUser {
  private lastDeleted: RecordReference | undefined;
  /** A form that has stayed open while other changes arrived. */
  private openedDoor: Door | undefined;
  private openedAtMs = 0;

  constructor(
    readonly device: TestDevice,
    private readonly team: TestTeam,
    private readonly ledger: Ledger,
    private readonly random: Random,
  ) {}

  async makeEdit(): Promise<void> {
    const weightedActions: [number, Action][] = [
      [40, () => this.editDoor(this.pickDoor())],
      [8, () => this.saveOpenForm()],
      [14, () => this.addDoor()],
      [10, () => this.editProject()],
      [3, () => this.addProject()],
      [5, () => this.editProfile()],
      [5, () => this.deleteDoor()],
      [1, () => this.deleteProject()],
      [5, () => this.undoDelete()],
      [2, () => this.editDoor(this.pickDoor(), { qty: 0 })],
      [3, () => this.retryRejected()],
    ];
    const actions = weightedActions.flatMap(([weight, action]) =>
      Array<Action>(weight).fill(action),
    );
    let edit: Promise<void> | undefined;
    while (!edit) edit = this.random.pick(actions)?.();
    await edit;
  }

  /** Not an edit, so it must never disturb one. */
  async writeBack(): Promise<void> {
    const door = this.pickDoor();
    if (!door) return;
    const { edits } = this.device.workspace;
    if (this.random.isBelow(0.5)) {
      await edits.saveDoorResults(door.projectId, [
        this.team.calculateDoor(this.device, { ...door, qty: 1 }),
      ]);
    } else {
      await edits.saveDoorPrices(door.projectId, [
        { ...door, price: this.random.getInteger(1, 9e6) },
      ]);
    }
  }

  listProjects(): Project[] {
    return this.device.runtime.selectors.selectProjects(this.device.state);
  }

  private pickDoor(): Door | undefined {
    return this.random.pick(
      this.listProjects().flatMap(({ id }) => this.device.getDoors(id) ?? []),
    );
  }

  private async save<K extends EditableKind>(
    kind: K,
    opened: RecordByKind[K] | null,
    createRecord: (marker: string) => InputByKind[K],
  ): Promise<void> {
    const marker = `edit-${randomUUID().slice(0, 13)}`;
    const record = createRecord(marker);
    const timeMs = Date.now();
    await this.device.save(kind, record, opened?.revision ?? null);
    const parentMarker = opened ? getMarker(opened) : '';
    const edit = { marker, parentMarker, recordId: record.id, device: this.device, timeMs };
    this.ledger.editsByMarker.set(marker, edit);
  }

  private editDoor(door: Door | undefined, fields: Partial<Door> = {}): ReturnType<Action> {
    if (!door) return undefined;
    const measurement = {
      widthMm: this.random.getInteger(500, 2500),
      qty: this.random.getInteger(1, 9),
    };
    return this.save('doors', door, (note) => ({
      ...this.team.calculateDoor(this.device, { ...door, ...measurement, note }),
      ...fields,
    }));
  }

  private saveOpenForm(): ReturnType<Action> {
    const door = this.openedDoor;
    this.openedDoor = this.pickDoor();
    // The open form is this user's only way to edit its door, so a later own edit closes it.
    const isEditedSince = [...this.ledger.editsByMarker.values()].some(
      (edit) =>
        edit.device === this.device && edit.recordId === door?.id && edit.timeMs >= this.openedAtMs,
    );
    this.openedAtMs = Date.now();
    return isEditedSince ? undefined : this.editDoor(door);
  }

  private addDoor(): ReturnType<Action> {
    const projectId = this.random.pick(this.listProjects())?.id ?? '';
    if ((this.device.getDoors(projectId)?.length ?? Infinity) >= MAX_DOOR_COUNT) return undefined;
    return this.save('doors', null, (note) =>
      this.team.calculateDoor(this.device, { projectId, note }),
    );
  }

  private editProject(): ReturnType<Action> {
    const project = this.random.pick(this.listProjects());
    return project && this.save('projects', project, (note) => ({ ...project, note }));
  }

  private addProject(): ReturnType<Action> {
    if (this.listProjects().length >= MAX_PROJECT_COUNT) return undefined;
    return this.save('projects', null, (note) => buildProject({ id: randomUUID(), note }));
  }

  private editProfile(): ReturnType<Action> {
    const profile = this.device.runtime.selectors.selectCatalog(this.device.state).profiles[
      this.team.profileId
    ];
    return profile && this.save('profiles', profile, (name) => ({ ...profile, name }));
  }

  private deleteRecord(reference: RecordReference): Promise<void> {
    this.lastDeleted = reference;
    return this.device.workspace.edits.deleteRecord(reference);
  }

  private deleteDoor(): ReturnType<Action> {
    const door = this.pickDoor();
    return door && this.deleteRecord({ kind: 'doors', id: door.id, projectId: door.projectId });
  }

  private deleteProject(): ReturnType<Action> {
    const project = this.random.pick(this.listProjects());
    return project && this.deleteRecord({ kind: 'projects', id: project.id });
  }

  private undoDelete(): ReturnType<Action> {
    const reference = this.lastDeleted;
    this.lastDeleted = undefined;
    return reference && this.device.workspace.edits.restoreRecord(reference);
  }

  private retryRejected(): ReturnType<Action> {
    const { device, ledger } = this;
    const rejectedBefore = device.queue.rejectedMutations;
    const rejected = this.random.pick(
      rejectedBefore.filter(({ failure }) => failure.code === 'deleted'),
    );
    if (!rejected) return undefined;
    return device.workspace.remedies.retryMutation(rejected.mutationId).then(() => {
      for (const { mutationId } of rejectedBefore) {
        const isStillListed = device.queue.rejectedMutations.some(
          (other) => other.mutationId === mutationId,
        );
        if (!isStillListed) ledger.retriedIds.add(mutationId);
      }
    });
  }
}
