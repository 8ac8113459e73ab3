import { combineSlices, configureStore, Tuple, type Store } from '@reduxjs/toolkit';

import { cacheSlice } from './cacheSlice';
import { connectionSlice } from './connectionSlice';
import { queueSlice } from './queueSlice';
import { sessionSlice } from './sessionSlice';
import { valuesSlice } from './valuesSlice';

const reducer = combineSlices(sessionSlice, cacheSlice, queueSlice, connectionSlice, valuesSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Store<RootState>;

export function createStore(): AppStore {
  // The default middleware walks the whole state on each action in development.
  return configureStore({ reducer, middleware: () => new Tuple(), devTools: false });
}

/** Resolves once `isMet` holds for the state, or after `timeoutMs`. */
export function waitForState(
  store: Pick<AppStore, 'getState' | 'subscribe'>,
  isMet: (state: RootState) => boolean,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, timeoutMs);
    const unsubscribe = store.subscribe(checkState);
    checkState();

    function checkState(): void {
      if (isMet(store.getState())) finish();
    }

    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
