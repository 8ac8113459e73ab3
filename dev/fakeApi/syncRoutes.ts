import { getProjectId } from '../../src/services/api/kinds';
import type { SyncPage } from '../../src/services/api/records';
import { compareText } from '../../src/utils';
import type { FakeDatabase } from './FakeDatabase';
import { groupRows, listRecords, type FakeWorkshop, type Row } from './FakeWorkshop';
import type { Routes } from './http';

const FAKE_PAGE_SIZE = 200;

function getSortKey({ record }: Row): string {
  return `${String(record.revision).padStart(12, '0')}.${record.id}`;
}

function createPage(workshop: FakeWorkshop, query: URLSearchParams): SyncPage {
  const projectId = query.get('projectId');
  const isInScope = ({ record }: Row): boolean =>
    projectId === null
      ? query.get('scope') !== 'index' || getProjectId(record) === null
      : getProjectId(record) === projectId;
  const remainingRows = [...workshop.rows.values()]
    .filter((row) => row.record.revision > Number(query.get('sinceRevision')) && isInScope(row))
    .filter((row) => getSortKey(row) > (query.get('cursor') ?? ''))
    .sort((a, b) => compareText(getSortKey(a), getSortKey(b)));
  const rows = remainingRows.slice(0, FAKE_PAGE_SIZE);
  const lastRow = rows[rows.length - 1];

  return {
    revision: workshop.revision,
    nextCursor: lastRow && remainingRows.length > rows.length ? getSortKey(lastRow) : null,
    workshop: listRecords(rows, 'workshop')[0] ?? null,
    ...groupRows(rows),
    tombstones: rows.flatMap(({ kind, record, isDeleted }) =>
      isDeleted && kind !== 'workshop'
        ? [{ kind, id: record.id, projectId: getProjectId(record), revision: record.revision }]
        : [],
    ),
  };
}

export function createSyncRoutes(database: FakeDatabase): Routes {
  return { '/sync': { get: ({ token, query }) => createPage(database.getWorkshop(token), query) } };
}
