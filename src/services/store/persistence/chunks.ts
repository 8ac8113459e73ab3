/** Tables stored as immutable chunks of records, so that a change rewrites few of them. */
import { z } from 'zod';

import { RECORD_KINDS, type AnyRecord, type RecordKind } from '../../api/kinds';
import type { Table } from '../tables';
import type { DocumentStorage } from './documentStorage';

const TARGET_CHUNK_LENGTH = 64_000;

export const chunkReferenceSchema = z.object({
  key: z.string(),
  kind: z.enum(RECORD_KINDS),
  length: z.number(),
});
export type ChunkReference = z.infer<typeof chunkReferenceSchema>;

export interface Chunk extends ChunkReference {
  records: AnyRecord[];
}

export type TablesByKind = Partial<Record<RecordKind, Table>>;

/** Validating each record's fields would make a large workshop slow to start. */
const recordsSchema = z.custom<AnyRecord[]>(
  (value) => Array.isArray(value) && value.every((record) => typeof record?.id === 'string'),
);

/** Adds the stored records to `tables`. Resolves with null if any chunk is unreadable. */
export async function readChunks(
  documents: DocumentStorage,
  references: ChunkReference[],
  tables: TablesByKind,
): Promise<Chunk[] | null> {
  const recordLists = await Promise.all(
    references.map(({ key }) => documents.read(key, recordsSchema)),
  );
  const chunks: Chunk[] = [];
  for (const [index, reference] of references.entries()) {
    const records = recordLists[index];
    const table = tables[reference.kind];
    if (!records || !table) return null;
    for (const record of records) table[record.id] = record;
    chunks.push({ ...reference, records });
  }
  return chunks;
}

interface ChunkWriter {
  documents: DocumentStorage;
  createKey: () => string;
}

async function writeRecords(
  { documents, createKey }: ChunkWriter,
  kind: RecordKind,
  records: AnyRecord[],
): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  let texts: string[] = [];
  let length = 0;
  for (const [index, record] of records.entries()) {
    const text = JSON.stringify(record);
    texts.push(text);
    length += text.length;
    if (length < TARGET_CHUNK_LENGTH && index < records.length - 1) continue;

    const key = createKey();
    await documents.writeJson(key, `[${texts.join(',')}]`);
    chunks.push({ key, kind, length, records: records.slice(index + 1 - texts.length, index + 1) });
    texts = [];
    length = 0;
  }
  return chunks;
}

/** Writes the records that `storedChunks` lacks, and returns the chunks that now hold `tables`. */
export async function writeChunks(
  writer: ChunkWriter,
  tables: TablesByKind,
  storedChunks: Chunk[],
): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  for (const kind of RECORD_KINDS) {
    const table = tables[kind];
    if (!table) continue;
    const records = Object.values(table);
    const intactChunks = storedChunks.filter(
      (chunk) =>
        chunk.kind === kind && chunk.records.every((record) => table[record.id] === record),
    );
    const intactCount = intactChunks.reduce((count, chunk) => count + chunk.records.length, 0);
    if (intactCount === records.length) {
      chunks.push(...intactChunks);
      continue;
    }
    // Small chunks are merged into the new ones, so that their count does not grow with each write.
    const keptChunks = intactChunks.filter(({ length }) => length >= TARGET_CHUNK_LENGTH / 2);
    const keptRecords = new Set(keptChunks.flatMap((chunk) => chunk.records));
    const newRecords = records.filter((record) => !keptRecords.has(record));
    chunks.push(...keptChunks, ...(await writeRecords(writer, kind, newRecords)));
  }
  return chunks;
}
