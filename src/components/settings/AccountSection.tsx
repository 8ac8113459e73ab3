import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareWorkshopData } from '../../hooks/useAccountData';
import { useSession } from '../../hooks/useSession';
import { useConfirmSignOut } from '../auth/useConfirmSignOut';
import { ListRow, RowGroup, Section } from '../ui';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { useUnsentWarning } from './useUnsentWarning';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const shareWorkshopData = useShareWorkshopData();
  const confirmAndSignOut = useConfirmSignOut(useUnsentWarning());
  const [isChangingPassword, setIsChangingPassword] = useState(false);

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
