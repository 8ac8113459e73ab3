import type { sync as vietnamese } from '../vi/sync';

export const sync: typeof vietnamese = {
  offline: 'Offline – changes will sync',
  synced: 'Synced',
  syncing: 'Syncing',
  failed: 'Not synced',
  pending_one: '{{count}} pending',
  pending_other: '{{count}} pending',
  problems_one: '{{count}} change needs your attention',
  problems_other: '{{count}} changes need your attention',
  review: 'Review',
};
