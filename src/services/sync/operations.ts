/** Turns records into operations that each fit one request. */
import { ApiError } from '../api/errors';
import { getProjectId, type RecordKind } from '../api/kinds';
import { MAX_REQUEST_BYTES } from '../limits';
import type { Operation, SavedRecord, SaveOperation } from '../store/mutations';

/** Far under 1 MB, so that a batch uploads within the request timeout on a weak signal. */
const MAX_BATCH_LENGTH = 100_000;

/** Each byte beyond ASCII becomes one `%XX` escape. */
function countUtf8Bytes(text: string): number {
  return encodeURI(text).replace(/%../g, '.').length;
}

/** Groups neighbours of one kind and project, and keeps their order. */
export function groupRecords(
  entries: { kind: RecordKind; record: SavedRecord }[],
): SaveOperation[] {
  const groups: { kind: RecordKind; projectId: string | null; records: SavedRecord[] }[] = [];
  for (const { kind, record } of entries) {
    const projectId = getProjectId(record);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.kind === kind && lastGroup.projectId === projectId) {
      lastGroup.records.push(record);
    } else {
      groups.push({ kind, projectId, records: [record] });
    }
  }
  return groups.map((group) => ({ type: 'save', ...group }) as SaveOperation);
}

/** Also copies the records, because the store freezes them and the caller may own a form's values. */
export function splitOperation(operation: Operation): Operation[] {
  if (!('records' in operation)) return [operation];
  const batches: unknown[][] = [];
  let batchLength = Infinity;
  for (const record of operation.records) {
    const json = JSON.stringify(record);
    if (json.length * 3 > MAX_REQUEST_BYTES && countUtf8Bytes(json) > MAX_REQUEST_BYTES) {
      const message = `Record ${record.id} is larger than ${MAX_REQUEST_BYTES} bytes.`;
      throw new ApiError({ code: 'request_too_large' }, message);
    }
    if (batchLength + json.length > MAX_BATCH_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches[batches.length - 1]?.push(JSON.parse(json));
    batchLength += json.length + 1;
  }
  return batches.map((records) => ({ ...operation, records }) as Operation);
}
