import { useTranslation } from 'react-i18next';

import { useSessionActions } from '../../hooks/useSession';
import { Banner, useConfirm } from '../ui';

/** Returns a function that asks before signing out, with `warning` if unsent edits would be lost. */
export function useConfirmSignOut(warning: string | null): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useSessionActions();
  return async () => {
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      content: warning !== null && <Banner tone="danger" message={warning} />,
      confirmLabel: t('account.signOut.action'),
      isDestructive: warning !== null,
    });
    if (isConfirmed) await signOut();
  };
}
