import dayjs from 'dayjs';
import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeamActions } from '../../hooks/useTeam';
import type { Member } from '../../services/api/records';
import { joinDetails } from '../../utils';
import { ActionMenu, ListRow, useConfirm } from '../ui';

function MemberMenu({ member: { id, email } }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { transferOwnership, removeMember } = useTeamActions();

  function confirmAction(action: 'transfer' | 'remove'): Promise<boolean> {
    return confirm({
      title: t(`account.team.${action}Title`, { email }),
      message: t(`account.team.${action}Message`),
      confirmLabel: t(`account.team.${action}`),
      isDestructive: true,
    });
  }

  return (
    <ActionMenu
      title={email}
      actions={[
        {
          label: t('account.team.transfer'),
          icon: Crown,
          onPress: async () => (await confirmAction('transfer')) && transferOwnership(id),
        },
        {
          label: t('account.team.remove'),
          icon: UserMinus,
          isDestructive: true,
          onPress: async () => (await confirmAction('remove')) && removeMember(id),
        },
      ]}
    />
  );
}

interface MemberRowProps {
  member: Member;
  isCurrentUser: boolean;
  canManage: boolean;
}

export function MemberRow({ member, isCurrentUser, canManage }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={member.role === 'owner' ? Crown : User}
      title={member.email}
      subtitle={joinDetails([
        isCurrentUser && t('account.team.you'),
        t(`account.roles.${member.role}`),
        t('account.team.joined', { date: dayjs(member.joinedAt).format('DD/MM/YYYY') }),
      ])}
      action={canManage && !isCurrentUser && <MemberMenu member={member} />}
    />
  );
}
