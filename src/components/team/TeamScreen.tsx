import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { useTeam, useTeamActions, type Team } from '../../hooks/useTeam';
import { useWorkshop } from '../../hooks/useWorkshop';
import { useUnsentWarning } from '../settings/useUnsentWarning';
import { QueryState } from '../sync/QueryState';
import { Banner, Button, RowGroup, Screen, Section, useConfirm } from '../ui';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';

function LeaveButton(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { name } = useWorkshop();
  const { leaveWorkshop } = useTeamActions();
  const unsentWarning = useUnsentWarning();

  async function confirmAndLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.team.leaveTitle', { name }),
      message: t('account.team.leaveMessage'),
      content: unsentWarning && <Banner tone="danger" message={unsentWarning} />,
      confirmLabel: t('account.team.leave'),
      isDestructive: true,
    });
    if (isConfirmed) await leaveWorkshop();
  }

  return (
    <Button
      variant="dangerText"
      icon={LogOut}
      label={t('account.team.leave')}
      onPress={confirmAndLeave}
    />
  );
}

function TeamContent({ team: { members, inviteCode } }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  // The server gives the invite code to the owner alone.
  const isOwner = inviteCode !== null;
  return (
    <>
      {isOwner ? (
        <InviteCard inviteCode={inviteCode} />
      ) : (
        <Banner message={t('account.team.memberHint')} />
      )}
      <Section title={t('account.team.listTitle')} detail={String(members.length)}>
        <RowGroup>
          {members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              isCurrentUser={member.userId === account?.id}
              canManage={isOwner}
            />
          ))}
        </RowGroup>
      </Section>
      {!isOwner && <LeaveButton />}
    </>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useWorkshop();
  const query = useTeam();
  return (
    <Screen
      title={t('account.team.title')}
      subtitle={name}
      backHref="/settings"
      onRefresh={() => query.refetch({ throwOnError: true })}
    >
      {query.data ? <TeamContent team={query.data} /> : <QueryState query={query} />}
    </Screen>
  );
}
