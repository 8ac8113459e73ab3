/** What the users did and what the server answered, recorded outside the code under test. */
import type { AnyInput } from '../../src/services/api/kinds';
import { isUserEdit, type Mutation } from '../../src/services/store/mutations';
import type { Reply } from '../../src/services/sync/sendMutation';
import type { TestDevice } from '../testing/TestDevice';

export interface Edit {
  /** A unique text that the edit writes into its record. */
  marker: string;
  /** The marker that the user saw in the form, or '' for a new record. */
  parentMarker: string;
  recordId: string;
  device: TestDevice;
  /** By the true clock. */
  timeMs: number;
}

export function getMarker(record: AnyInput): string {
  if ('note' in record) return record.note;
  return 'name' in record ? record.name : '';
}

export class Ledger {
  readonly editsByMarker = new Map<string, Edit>();
  /** Every edit, delete and restore that a device accepted, by mutation id. */
  readonly mutations = new Map<string, { device: TestDevice; mutation: Mutation }>();
  /** The successful replies by mutation id, those that never reached the device included. */
  readonly replies = new Map<string, Reply[]>();
  /** Rejected mutations that their user queued again under a new id. */
  readonly retriedIds = new Set<string>();
  readonly faultCounts = new Map<string, number>();
  /** The longest time from stamping a mutation as sent until its reply. */
  maxLatencyMs = 0;

  recordQueue(device: TestDevice): void {
    for (const mutation of device.queue.pendingMutations.filter(isUserEdit)) {
      this.mutations.set(mutation.id, { device, mutation });
    }
  }

  recordReply(mutationId: string, reply: Reply): void {
    this.replies.set(mutationId, [...(this.replies.get(mutationId) ?? []), reply]);
  }

  countFault(name: string): void {
    this.faultCounts.set(name, (this.faultCounts.get(name) ?? 0) + 1);
  }
}
