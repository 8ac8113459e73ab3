/**
 * Memoized on the store's objects: all mounted screens share one computation, and saving a door
 * prices only that door again, and the doors priced per bar if their bars changed.
 */
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Door } from '../api/records';
import {
  type BarUsages,
  collectBarDemands,
  listProfilesPricedPerBar,
  type PricedDoors,
  priceLine,
  sumLines,
} from '../calculation/pricing';

export const NO_BAR_USAGES: BarUsages = new Map();

/** `demandsKey` changes only with the pieces that are priced per bar. */
export const getBarDemands = weakMapMemoize((doors: readonly Door[]) => {
  const demands = collectBarDemands(doors);
  return { demands, demandsKey: JSON.stringify([...demands]) };
});

const getLine = weakMapMemoize(priceLine<Door>);

export const getProjectPricing = weakMapMemoize(
  (doors: readonly Door[], marginPct: number, barUsages: BarUsages): PricedDoors<Door> =>
    sumLines(
      doors.map((door) => {
        const sharesBars = listProfilesPricedPerBar(door).length > 0;
        return getLine(door, marginPct, sharesBars ? barUsages : NO_BAR_USAGES);
      }),
    ),
);
