import { skipToken, useQuery } from '@tanstack/react-query';

import { readData } from '../services/api/client';
import { loadUploadedImage } from '../services/api/uploads';
import { useApi } from './useApi';
import { useServices } from './useServices';
import { useIsOnline } from './useSyncStatus';

/** Returns the data URI of the upload at `uri`, or null until the device has it. */
export function useUploadedImage(uri: string | null): string | null {
  const api = useApi();
  const { images } = useServices();
  const isOnline = useIsOnline();
  const { data } = useQuery({
    // `isOnline` in the key repeats a download that failed while offline.
    queryKey: ['uploads', uri, isOnline],
    queryFn: uri === null ? skipToken : () => loadUploadedImage(api, images, uri),
    staleTime: Infinity,
  });
  return data ?? null;
}

/** Returns a function that uploads a gallery image and resolves with its URI, or null on cancel. */
export function useImageUpload(): () => Promise<string | null> {
  const api = useApi();
  const { images } = useServices();
  return async () => {
    const base64 = await images.pickImage();
    if (base64 === null) return null;
    return (await readData(api.POST('/uploads', { body: { base64 } }))).uri;
  };
}
