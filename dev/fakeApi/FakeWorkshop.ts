import {
  getProjectId,
  RECORD_KINDS,
  type AnyRecord,
  type InputByKind,
  type RecordByKind,
  type RecordKind,
} from '../../src/services/api/kinds';
import type { Member } from '../../src/services/api/records';
import { summarizeDoors } from '../../src/services/store/projectSummary';
import { FakeApiError } from './http';

export interface Row {
  kind: RecordKind;
  record: AnyRecord;
  isDeleted: boolean;
}

export function listRecords<K extends RecordKind>(rows: Row[], kind: K): RecordByKind[K][] {
  return rows
    .filter((row) => row.kind === kind && !row.isDeleted)
    .map((row) => row.record as RecordByKind[K]);
}

type RecordArrays = { [K in Exclude<RecordKind, 'workshop'>]: RecordByKind[K][] };

export function groupRows(rows: Row[]): RecordArrays {
  const kinds = RECORD_KINDS.filter((kind) => kind !== 'workshop');
  return Object.fromEntries(kinds.map((kind) => [kind, listRecords(rows, kind)])) as RecordArrays;
}

/** One workshop's rows. */
export class FakeWorkshop {
  revision = 0;
  members: Member[] = [];
  readonly rows = new Map<string, Row>();
  readonly uploads = new Map<string, string>();

  constructor(
    readonly id: string,
    public inviteCode: string,
  ) {}

  list<K extends RecordKind>(kind: K, projectId?: string): RecordByKind[K][] {
    return listRecords([...this.rows.values()], kind).filter(
      (record) => projectId === undefined || getProjectId(record) === projectId,
    );
  }

  find<K extends RecordKind>(kind: K, id: string): RecordByKind[K] | undefined {
    const row = this.rows.get(id);
    return row?.kind === kind && !row.isDeleted ? (row.record as RecordByKind[K]) : undefined;
  }

  getRow(id: string): Row {
    const row = this.rows.get(id);
    if (!row) throw new FakeApiError(404, 'not_found');
    return row;
  }

  /** Stores `inputs` as edits under a new revision. */
  save<K extends RecordKind>(kind: K, inputs: InputByKind[K][]): RecordByKind[K][] {
    this.revision += 1;
    const updatedAt = new Date().toISOString();
    for (const { id, ...fields } of inputs) {
      const record = {
        ...(kind === 'projects' && { status: 'draft' }),
        ...this.rows.get(id)?.record,
        ...fields,
        ...(kind !== 'workshop' && { workshopId: this.id }),
        id,
        updatedAt,
        revision: this.revision,
        baseRevision: undefined,
      } as unknown as AnyRecord;
      this.rows.set(id, { kind, record, isDeleted: false });
    }
    if (kind === 'projects' || kind === 'doors') {
      this.summarizeProjects(inputs.map((input) => getProjectId(input) ?? input.id));
    }
    return inputs.flatMap(({ id }) => this.find(kind, id) ?? []);
  }

  /** Changes a row under the current revision, and leaves its `updatedAt` alone. */
  stamp(id: string, fields: Partial<AnyRecord> = {}, isDeleted = false): void {
    const { kind, record } = this.getRow(id);
    const stampedRecord = { ...record, ...fields, revision: this.revision } as AnyRecord;
    this.rows.set(id, { kind, record: stampedRecord, isDeleted });
  }

  summarizeProjects(projectIds: string[]): void {
    for (const projectId of new Set(projectIds)) {
      const doors = this.list('doors', projectId).map((door) => [door.id, door]);
      this.stamp(projectId, summarizeDoors(Object.fromEntries(doors)));
    }
  }
}
