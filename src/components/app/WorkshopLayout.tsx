import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { SyncBanner } from '../sync/SyncBanner';
import { ScreenBannerContext } from '../ui';
import { FirstSyncScreen } from './FirstSyncScreen';
import { useStackOptions } from './useStackOptions';

const SYNC_BANNER = <SyncBanner />;

export function WorkshopLayout(): ReactElement {
  const { status } = useSession();
  const stackOptions = useStackOptions();
  if (status !== 'ready') return <FirstSyncScreen />;
  return (
    <ScreenBannerContext value={SYNC_BANNER}>
      <Stack screenOptions={stackOptions} />
    </ScreenBannerContext>
  );
}
