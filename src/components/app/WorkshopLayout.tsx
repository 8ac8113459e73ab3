import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useUploadedImage } from '../../hooks/useImages';
import { useSession } from '../../hooks/useSession';
import { useWorkshop } from '../../hooks/useWorkshop';
import { SyncBanner } from '../sync/SyncBanner';
import { SyncTimeoutToast } from '../sync/SyncTimeoutToast';
import { ScreenBannerContext } from '../ui';
import { FirstSyncScreen } from './FirstSyncScreen';

const SYNC_BANNER = <SyncBanner />;

/** Keeps the logo on the device, so that an offline export can print it. */
function LogoPrefetch(): null {
  useUploadedImage(useWorkshop().logoUri);
  return null;
}

export function WorkshopLayout(): ReactElement {
  const { status } = useSession();
  if (status !== 'ready') return <FirstSyncScreen />;
  return (
    <ScreenBannerContext value={SYNC_BANNER}>
      <Stack screenOptions={{ headerShown: false }} />
      <SyncTimeoutToast />
      <LogoPrefetch />
    </ScreenBannerContext>
  );
}
