import type { TFunction } from 'i18next';

import type { Conflict, Operation } from '../../hooks/useSyncIssues';
import type { AnyInput, RecordKind } from '../../services/api/kinds';
import { formatNameList } from '../../services/i18n/formatNames';
import { describeRecord, type DescriptionContext } from './describeRecord';

const MAX_LISTED_NAME_COUNT = 3;

export interface Difference {
  label: string;
  sentText: string;
  storedText: string;
}

function getRecordName(record: Partial<AnyInput>): string | undefined {
  if ('label' in record) return record.label;
  if ('code' in record && record.code) return record.code;
  if ('number' in record) return record.number;
  return 'name' in record ? record.name : undefined;
}

/** Returns a title such as "Door D1, D2, D3 and 4 more". */
export function describeRecords(
  kind: RecordKind,
  records: Partial<AnyInput>[],
  t: TFunction,
): string {
  const kindName = t(`sync.kinds.${kind}`);
  const names = kind === 'workshop' ? [] : records.flatMap((record) => getRecordName(record) || []);
  if (names.length === 0) return kindName;
  return `${kindName} ${formatNameList(names, MAX_LISTED_NAME_COUNT, t)}`;
}

export function describeOperation(operation: Operation, t: TFunction): string {
  if ('records' in operation) return describeRecords(operation.kind, operation.records, t);
  const title = describeRecords(operation.kind, operation.record ? [operation.record] : [], t);
  return `${t(`sync.operations.${operation.type}`)}: ${title}`;
}

export function listDifferences(conflict: Conflict, context: DescriptionContext): Difference[] {
  // A project edit that names no status leaves the stored one in place.
  const sent =
    conflict.kind === 'projects'
      ? { status: conflict.stored.status, ...conflict.sent }
      : conflict.sent;
  const sentTexts = describeRecord(conflict.kind, sent, context);
  const storedTexts = describeRecord(conflict.kind, conflict.stored, context);
  return [...new Set([...sentTexts.keys(), ...storedTexts.keys()])]
    .map((label) => ({
      label,
      sentText: sentTexts.get(label) ?? '–',
      storedText: storedTexts.get(label) ?? '–',
    }))
    .filter(({ sentText, storedText }) => sentText !== storedText);
}
