import type { Failure } from '../api/errors';
import type {
  DeletableKind,
  EditableKind,
  InputByKind,
  RecordByKind,
  RecordKind,
} from '../api/kinds';
import type { DoorInput, DoorPrice } from '../api/records';

export type SavedRecord<K extends RecordKind = RecordKind> = K extends EditableKind
  ? InputByKind[K] & { baseRevision: number | null }
  : InputByKind[K];

export type SaveOperation = {
  [K in RecordKind]: { type: 'save'; kind: K; projectId: string | null; records: SavedRecord<K>[] };
}[RecordKind];

export interface DeletionOperation {
  type: 'delete' | 'restore';
  kind: DeletableKind;
  projectId: string | null;
  recordId: string;
  /** The record as this device last saw it, which names it in lists and undoes a delete offline. */
  record: RecordByKind[DeletableKind] | null;
}

/** Derived values that a device stores for the others. They are not edits by the user. */
export type WriteBackOperation =
  | { type: 'saveResults'; kind: 'doors'; projectId: string; records: DoorInput[] }
  | { type: 'savePrices'; kind: 'doors'; projectId: string; records: DoorPrice[] };

export type Operation = SaveOperation | DeletionOperation | WriteBackOperation;

/** One request to the server. It never changes once it is queued. */
export interface Mutation {
  id: string;
  /** Mutations are sent in ascending order of `sequence`. */
  sequence: number;
  deviceId: string;
  editedAt: string;
  operation: Operation;
}

export interface Rejection {
  mutationId: string;
  failure: Failure;
  /** The rejected mutation that this one depends on, or null when it failed by itself. */
  causeId: string | null;
}

export interface RejectedMutation extends Rejection {
  mutation: Mutation;
}

export type Conflict = {
  [K in EditableKind]: {
    /** `<mutation id>.<record id>` */
    id: string;
    kind: K;
    editedAt: string;
    winner: 'sent' | 'stored';
    /** This device's version. */
    sent: InputByKind[K];
    /** The other device's version. */
    stored: RecordByKind[K];
  };
}[EditableKind];

export function isUserEdit({ operation }: Mutation): boolean {
  return operation.type !== 'saveResults' && operation.type !== 'savePrices';
}

export function getRecordIds(operation: Operation): string[] {
  return 'records' in operation ? operation.records.map(({ id }) => id) : [operation.recordId];
}

/** Returns the projects whose row or contents `operation` changes. */
export function getProjectIds(operation: Operation): string[] {
  if (operation.kind === 'projects') return getRecordIds(operation);
  return operation.projectId === null ? [] : [operation.projectId];
}
