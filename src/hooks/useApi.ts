import type { Api } from '../services/api/client';
import { useRuntime } from './StoreProvider';

/** The authenticated client, for the actions that need a connection. Edits go through `useEdits`. */
export function useApi(): Api {
  return useRuntime().api;
}
