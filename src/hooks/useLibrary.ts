import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  fetchFilePreview,
  fetchLibraryPreview,
  fetchLibrarySystems,
  importSystem,
  type LibrarySystemSummary,
} from '../services/library/libraryApi';
import type { ImportPreview, SystemFile } from '../services/library/systemFile';
import { useApi } from './useApi';
import { useLanguage } from './useLanguage';
import { useServices } from './useServices';
import { useSyncNow } from './useSyncStatus';

export type { LibrarySystemSummary };

export function useLibrarySystems(): UseQueryResult<LibrarySystemSummary[]> {
  const api = useApi();
  const language = useLanguage();
  return useQuery({
    queryKey: ['library', language],
    queryFn: () => fetchLibrarySystems(api, language),
  });
}

export function useLibraryPreview(systemKey: string): UseQueryResult<ImportPreview> {
  const api = useApi();
  const language = useLanguage();
  return useQuery({
    queryKey: ['library', language, systemKey],
    queryFn: () => fetchLibraryPreview(api, systemKey, language),
    // A preview depends on the workshop's prices, so it lasts exactly as long as its screen.
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Returns a function that lets the user pick a file. It resolves with null on cancel. */
export function usePickSystemFile(): () => Promise<ImportPreview | null> {
  const api = useApi();
  const { files } = useServices();
  return async () => {
    const pickedFile = await files.pickTextFile();
    return pickedFile && fetchFilePreview(api, pickedFile);
  };
}

/** Every attempt from one component uses one `systemId`, so a retry never imports twice. */
export function useSystemImport(): {
  systemId: string;
  importFile: (file: SystemFile) => Promise<void>;
} {
  const api = useApi();
  const syncNow = useSyncNow();
  const [systemId] = useState(useServices().createId);
  return {
    systemId,
    importFile: async (file) => {
      await importSystem(api, { systemId, file });
      await syncNow();
    },
  };
}
