import {
  isContentKind,
  type AnyRecord,
  type ContentKind,
  type IndexKind,
  type RecordByKind,
  type RecordKind,
} from '../api/kinds';

export type Table<K extends RecordKind = RecordKind> = Record<string, RecordByKind[K]>;
export type IndexTables = { [K in IndexKind]: Table<K> };
export type ContentTables = { [K in ContentKind]: Table<K> };

export interface Tables {
  index: IndexTables;
  /** By project id. A project's contents are here whole or not at all. */
  contents: Record<string, ContentTables>;
}

export interface RecordAddress {
  kind: RecordKind;
  id: string;
  /** Null for a record of the index. */
  projectId: string | null;
}

/** The server's version of one record. */
export interface Change extends RecordAddress {
  revision: number;
  /** Null when the record is deleted. */
  record: AnyRecord | null;
}

export function createIndexTables(): IndexTables {
  return {
    workshop: {},
    systems: {},
    profiles: {},
    glassTypes: {},
    accessories: {},
    accessorySets: {},
    models: {},
    projects: {},
  };
}

export function createContentTables(): ContentTables {
  return { doors: {}, cutPlans: {}, cutMarks: {}, quoteRevisions: {} };
}

/** Returns undefined for the contents of a project that `tables` does not hold. */
export function findTable(
  tables: Tables,
  { kind, projectId }: Omit<RecordAddress, 'id'>,
): Table | undefined {
  if (!isContentKind(kind)) return tables.index[kind];
  return projectId === null ? undefined : tables.contents[projectId]?.[kind];
}

export function findRecord(tables: Tables, address: RecordAddress): AnyRecord | undefined {
  return findTable(tables, address)?.[address.id];
}

/** Writes `change` into `table`, unless the table already holds that revision or a later one. */
export function applyChange(table: Table, { id, revision, record }: Change): void {
  if ((table[id]?.revision ?? -1) >= revision) return;
  if (record) table[id] = record;
  else delete table[id];
}
