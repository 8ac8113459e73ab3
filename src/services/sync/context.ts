import type { UnknownAction } from '@reduxjs/toolkit';

import type { Api } from '../api/client';
import type { Services } from '../device/services';
import type { WorkspaceStorage } from '../store/persistence/workspaceStorage';
import type { Selectors } from '../store/selectors';
import type { AppStore } from '../store/store';

/** What the parts of an open workspace share. */
export interface WorkspaceContext extends Pick<AppStore, 'getState' | 'subscribe'> {
  services: Services;
  api: Api;
  selectors: Selectors;
  storage: WorkspaceStorage;
  deviceId: string;
  /** Sent with each push and pull, because a token names only the user, who may change workshop. */
  workshopId: string;
  /** Does nothing once the workspace is closed, so that a late reply cannot reach the next user. */
  dispatch: (action: UnknownAction) => void;
  isClosed: () => boolean;
}
