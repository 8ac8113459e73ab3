import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { readData } from '../services/api/client';
import type { components } from '../services/api/schema';
import { useApi } from './useApi';
import { useServices } from './useServices';
import { useSessionActions } from './useSession';
import { useSyncNow } from './useSyncStatus';

export type DeletionSummary = components['schemas']['DeletionSummary'];

export function useDeletionSummary(): UseQueryResult<DeletionSummary> {
  const api = useApi();
  return useQuery({
    queryKey: ['account', 'deletion'],
    queryFn: () => readData(api.GET('/account/deletion')),
  });
}

/** Returns a function that deletes the account on the server, then its data on this device. */
export function useDeleteAccount(): (
  body: components['schemas']['AccountDeletion'],
) => Promise<void> {
  const api = useApi();
  const { signOut } = useSessionActions();
  return async (body) => {
    await api.DELETE('/account', { body });
    await signOut();
  };
}

/** Returns a function that sends pending edits, then shares the server's export of the workshop. */
export function useShareWorkshopData(): () => Promise<void> {
  const api = useApi();
  const { files, getTimeMs } = useServices();
  const syncNow = useSyncNow();
  return async () => {
    await syncNow();
    const text = await readData(api.GET('/workshop/export', { parseAs: 'text' }));
    const name = `cuachuan-${dayjs(getTimeMs()).format('YYYY-MM-DD')}.json`;
    await files.shareFile(await files.createTextFile({ text, name, mimeType: 'application/json' }));
  };
}
