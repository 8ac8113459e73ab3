import { useTranslation } from 'react-i18next';

import { useSyncIssues } from '../../hooks/useSyncIssues';

/** Returns the sentence that says how many edits exist only on this device, or null. */
export function useUnsentWarning(): string | null {
  const { t } = useTranslation();
  const { pendingMutations, rejectedMutations } = useSyncIssues();
  const count = pendingMutations.length + rejectedMutations.length;
  return count > 0 ? t('account.unsent', { count }) : null;
}
