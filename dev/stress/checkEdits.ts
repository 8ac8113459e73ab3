/** Checks that each edit was applied once or reported to its user. Each check returns its failures. */
import { isDeepStrictEqual } from 'node:util';

import type { AnyRecord } from '../../src/services/api/kinds';
import { getRecordIds } from '../../src/services/store/mutations';
import { getMarker, type Edit, type Ledger } from './Ledger';

/** Returns each record's markers in the order in which the server's replies showed them. */
function getHistories(ledger: Ledger): Map<string, string[]> {
  const records = [...ledger.replies.values()].flat().flatMap((reply) => reply.records ?? []);
  const histories = new Map<string, string[]>();
  for (const record of records.sort((a, b) => a.revision - b.revision)) {
    const history = histories.get(record.id) ?? [];
    if (history.at(-1) !== getMarker(record)) history.push(getMarker(record));
    histories.set(record.id, history);
  }
  return histories;
}

function checkReplays(ledger: Ledger): string[] {
  return [...ledger.replies]
    .filter(([, replies]) => replies.some((reply) => !isDeepStrictEqual(reply, replies[0])))
    .map(([mutationId]) => `A replay got another reply: mutation ${mutationId}.`);
}

function checkMutationsAreAnswered(ledger: Ledger): string[] {
  return [...ledger.mutations]
    .filter(([id]) => !ledger.replies.has(id) && !ledger.retriedIds.has(id))
    .filter(([id, { device }]) =>
      device.queue.rejectedMutations.every(({ mutationId }) => mutationId !== id),
    )
    .map(([id, { mutation }]) => `Neither sent nor reported: ${mutation.operation.type} ${id}.`);
}

function isReportedAsUnapplied({ device, marker }: Edit): boolean {
  const { conflicts, rejectedMutations } = device.queue;
  const unappliedRecords = [
    ...conflicts.filter(({ winner }) => winner === 'stored').map(({ sent }) => sent),
    ...rejectedMutations.flatMap(({ mutation: { operation } }) =>
      operation.type === 'save' ? [...operation.records] : [],
    ),
  ];
  return unappliedRecords.some((record) => getMarker(record) === marker);
}

function checkAppliedOnce(edit: Edit, history: string[]): string[] {
  const appliedCount = history.filter((marker) => marker === edit.marker).length;
  if (appliedCount > 1) return [`Applied more than once: ${edit.marker}.`];
  if (appliedCount === 1 || isReportedAsUnapplied(edit)) return [];
  return [`Neither applied nor reported: ${edit.marker}.`];
}

function isDerivedFrom(ledger: Ledger, edit: Edit | undefined, marker: string): boolean {
  if (!edit) return false;
  return (
    edit.parentMarker === marker ||
    isDerivedFrom(ledger, ledger.editsByMarker.get(edit.parentMarker), marker)
  );
}

/** An edit may replace another device's edit only if its user saw that edit, or is shown it. */
function checkOverwrite(ledger: Ledger, edit: Edit, history: string[]): string[] {
  const replaced = ledger.editsByMarker.get(history[history.indexOf(edit.marker) - 1] ?? '');
  if (!replaced || replaced.device === edit.device) return [];
  const isReported = edit.device.queue.conflicts.some(
    ({ stored }) => getMarker(stored) === replaced.marker,
  );
  if (isReported || isDerivedFrom(ledger, edit, replaced.marker)) return [];
  return [`Overwritten without a report: ${replaced.marker} by ${edit.marker}.`];
}

/** The server dates an edit within the latency of its request, so closer edits can go either way. */
function checkLaterEditWins(ledger: Ledger): string[] {
  const conflicts = [...ledger.replies.values()].flatMap(([reply]) => reply?.conflicts ?? []);
  return conflicts.flatMap((conflict) => {
    const loserSide = conflict.winner === 'sent' ? 'stored' : 'sent';
    const winner = ledger.editsByMarker.get(getMarker(conflict[conflict.winner]));
    const loser = ledger.editsByMarker.get(getMarker(conflict[loserSide]));
    const isWrong = winner && loser && loser.timeMs - winner.timeMs > ledger.maxLatencyMs;
    return isWrong ? [`An earlier edit won: ${winner.marker} over ${loser.marker}.`] : [];
  });
}

/** The server must hold each record as its last applied mutation left it. */
function checkFinalRecords(
  ledger: Ledger,
  histories: Map<string, string[]>,
  serverRecords: AnyRecord[],
): string[] {
  const answered = [...ledger.mutations].flatMap(([id, { mutation }]) => {
    const reply = ledger.replies.get(id)?.[0];
    return reply ? [{ revision: reply.revision, operation: mutation.operation }] : [];
  });
  const lastOperations = new Map(
    answered
      .sort((a, b) => a.revision - b.revision)
      .flatMap(({ operation }) => getRecordIds(operation).map((id) => [id, operation] as const)),
  );
  return [...lastOperations].flatMap(([id, { type, projectId }]) => {
    const isDeleted = type === 'delete' || lastOperations.get(projectId ?? '')?.type === 'delete';
    const record = serverRecords.find((candidate) => candidate.id === id);
    const actual = record ? getMarker(record) : 'deleted';
    const expected = isDeleted ? 'deleted' : (histories.get(id)?.at(-1) ?? actual);
    return actual === expected
      ? []
      : [`Wrong final state: ${id} is ${actual}, expected ${expected}.`];
  });
}

export function checkEdits(ledger: Ledger, serverRecords: AnyRecord[]): string[] {
  const histories = getHistories(ledger);
  const editFailures = [...ledger.editsByMarker.values()].flatMap((edit) => {
    const history = histories.get(edit.recordId) ?? [];
    return [...checkAppliedOnce(edit, history), ...checkOverwrite(ledger, edit, history)];
  });
  return [
    ...editFailures,
    ...checkFinalRecords(ledger, histories, serverRecords),
    ...checkMutationsAreAnswered(ledger),
    ...checkLaterEditWins(ledger),
    ...checkReplays(ledger),
  ];
}
