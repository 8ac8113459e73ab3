import type { DoorInput, DoorPrice } from '../api/records';
import { getRecordIds, type Mutation } from '../store/mutations';
import { isPriceApplicable } from '../store/overlay';
import type { WorkspaceContext } from './context';
import { discardMutations, type EnqueueMutations } from './mutationQueue';
import { checkProjectLimits } from './projectLimits';

/**
 * A price comes back wrong when the server refuses it, or when a device on another release derives
 * another one. After this many identical writes in a row, this device leaves it.
 */
const MAX_PRICE_WRITE_COUNT = 3;

export interface WriteBackActions {
  /** Each result applies only while its door has the inputs that it was calculated from. */
  saveDoorResults: (projectId: string, doors: DoorInput[]) => Promise<void>;
  /** Leaves out the prices that are already stored or belong to an older result. */
  saveDoorPrices: (projectId: string, prices: DoorPrice[]) => Promise<void>;
}

export function createWriteBackActions(
  context: WorkspaceContext,
  enqueueMutations: EnqueueMutations,
): WriteBackActions {
  const { selectors, getState } = context;
  const lastWrites = new Map<string, { signature: string; writeCount: number }>();

  function isDifferent(projectId: string, price: DoorPrice): boolean {
    const door = selectors.selectRecord(getState(), { kind: 'doors', id: price.id, projectId });
    return (
      door !== undefined &&
      isPriceApplicable(door, price) &&
      (door.cost !== price.cost || door.price !== price.price)
    );
  }

  /** Returns how many times in a row this price has been written, this time included. */
  function countWrite({ id, computedAt, cost, price }: DoorPrice): number {
    const signature = `${computedAt} ${cost} ${price}`;
    const lastWrite = lastWrites.get(id);
    const writeCount = lastWrite?.signature === signature ? lastWrite.writeCount + 1 : 1;
    lastWrites.set(id, { signature, writeCount });
    return writeCount;
  }

  /** Each door added offline changes every share of the bars, which would swell the queue. */
  function findSupersededIds(newMutations: Mutation[]): string[] {
    const doorIds = new Set(newMutations.flatMap(({ operation }) => getRecordIds(operation)));
    const firstSequence = newMutations[0]?.sequence ?? 0;
    return getState()
      .queue.pendingMutations.filter(
        ({ operation, sequence }) => operation.type === 'savePrices' && sequence < firstSequence,
      )
      .filter(({ operation }) => getRecordIds(operation).every((id) => doorIds.has(id)))
      .map(({ id }) => id);
  }

  return {
    async saveDoorResults(projectId, records) {
      await enqueueMutations(() => {
        // A write-back that the server refuses is not listed, so the user must hear of a limit now.
        checkProjectLimits(selectors.selectContents(getState(), projectId)?.doors ?? [], records);
        return [{ operation: { type: 'saveResults', kind: 'doors', projectId, records } }];
      });
    },
    async saveDoorPrices(projectId, prices) {
      const mutations = await enqueueMutations(() => {
        const records = prices
          .filter((price) => isDifferent(projectId, price))
          .filter((price) => countWrite(price) <= MAX_PRICE_WRITE_COUNT)
          .map(({ id, computedAt, cost, price }) => ({ id, computedAt, cost, price }));
        return [{ operation: { type: 'savePrices', kind: 'doors', projectId, records } }];
      });
      await discardMutations(context, findSupersededIds(mutations));
    },
  };
}
