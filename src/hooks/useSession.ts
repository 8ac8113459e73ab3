import { shallowEqual } from 'react-redux';

import type { Account } from '../services/api/records';
import type { Session } from '../services/store/sessionSlice';
import type { SessionActions } from '../services/sync/runtime';
import { useAppSelector, useRuntime } from './StoreProvider';

/** `loading` lasts until the first pull brings the workshop. */
type SessionStatus = 'restoring' | 'signedOut' | 'noWorkshop' | 'loading' | 'ready';

interface SessionView {
  status: SessionStatus;
  account: Account | null;
  endReason: Session['endReason'];
}

function getStatus({ isRestoring, account }: Session, hasWorkshop: boolean): SessionStatus {
  if (isRestoring) return 'restoring';
  if (!account) return 'signedOut';
  if (!account.membership) return 'noWorkshop';
  return hasWorkshop ? 'ready' : 'loading';
}

export function useSession(): SessionView {
  return useAppSelector(({ session, cache }) => {
    const { account, endReason } = session;
    return { status: getStatus(session, cache.revision !== null), account, endReason };
  }, shallowEqual);
}

export function useSessionActions(): SessionActions {
  return useRuntime().session;
}
