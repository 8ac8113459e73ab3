import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareWorkshopData } from '../../hooks/useAccountData';
import { useSession, useSessionActions } from '../../hooks/useSession';
import { Banner, ListRow, RowGroup, Section, useConfirm } from '../ui';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { useUnsentWarning } from './useUnsentWarning';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { account } = useSession();
  const { signOut } = useSessionActions();
  const shareWorkshopData = useShareWorkshopData();
  const unsentWarning = useUnsentWarning();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  async function confirmAndSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      content: unsentWarning && <Banner tone="danger" message={unsentWarning} />,
      confirmLabel: t('account.signOut.action'),
      isDestructive: unsentWarning !== null,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Section title={t('settings.sections.account')}>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t('account.password.title')}
          subtitle={account?.email}
          onPress={() => setIsChangingPassword(true)}
        />
        <ListRow
          icon={Download}
          title={t('account.exportData')}
          subtitle={t('account.exportHint')}
          onPress={shareWorkshopData}
        />
        <ListRow icon={LogOut} title={t('account.signOut.action')} onPress={confirmAndSignOut} />
        <ListRow
          icon={Trash}
          color="danger"
          title={t('account.deletion.title')}
          onPress={() => router.navigate('/delete-account')}
        />
      </RowGroup>
      {isChangingPassword && <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </Section>
  );
}
