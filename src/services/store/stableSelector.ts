import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from './store';

export type Selector<T> = (state: RootState) => T;

/** Keeps only the last result, and keeps its identity when a new result has the same members. */
export function createStableSelector<Inputs extends unknown[], Result>(
  inputs: { [I in keyof Inputs]: Selector<Inputs[I]> },
  combine: (...values: Inputs) => Result,
): Selector<Result> {
  const memoizedCombine = lruMemoize(combine, { resultEqualityCheck: shallowEqual });
  return (state) => memoizedCombine(...(inputs.map((select) => select(state)) as Inputs));
}
