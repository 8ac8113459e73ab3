import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServices } from '../../hooks/useServices';
import { useTeamActions } from '../../hooks/useTeam';
import { useWorkshop } from '../../hooks/useWorkshop';
import { createEmailSchema } from '../../services/forms';
import { EmailField } from '../auth/CredentialFields';
import {
  ActionTiles,
  Button,
  Card,
  Sheet,
  Stat,
  Text,
  useAsyncPress,
  useConfirm,
  useToast,
  useZodForm,
} from '../ui';

const invitationSchema = z.object({ email: createEmailSchema() });

function InvitationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { sendInvitation } = useTeamActions();
  const form = useZodForm(invitationSchema, { email: '' });
  const submitInvitation = form.handleSubmit(async ({ email }) => {
    await sendInvitation(email);
    onClose();
    toast.show({ message: t('account.team.invited', { email }) });
  });
  return (
    <Sheet
      title={t('account.team.inviteTitle')}
      onClose={onClose}
      footer={<Button label={t('account.team.sendInvitation')} onPress={submitInvitation} />}
    >
      <EmailField form={form} name="email" onSubmit={submitInvitation} />
    </Sheet>
  );
}

export function InviteCard({ inviteCode }: { inviteCode: string }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { files } = useServices();
  const { name } = useWorkshop();
  const { rotateInviteCode } = useTeamActions();
  const [isInviting, setIsInviting] = useState(false);

  const { handlePress: shareCode } = useAsyncPress(() =>
    files.shareText(t('account.team.shareMessage', { workshop: name, code: inviteCode })),
  );
  const { handlePress: confirmAndRotate } = useAsyncPress(async () => {
    const isConfirmed = await confirm({
      title: t('account.team.rotateTitle'),
      message: t('account.team.rotateMessage'),
      confirmLabel: t('account.team.rotateCode'),
    });
    if (isConfirmed) await rotateInviteCode();
  });

  return (
    <Card>
      <Stat variant="display" label={t('account.team.inviteCode')} value={inviteCode} />
      <Text variant="caption" color="textMuted">
        {t('account.team.inviteHint')}
      </Text>
      <ActionTiles
        actions={[
          { label: t('common.share'), icon: Share, onPress: shareCode },
          {
            label: t('account.team.inviteByEmail'),
            icon: Mail,
            onPress: () => setIsInviting(true),
          },
          { label: t('account.team.rotateCode'), icon: RefreshCw, onPress: confirmAndRotate },
        ]}
      />
      {isInviting && <InvitationSheet onClose={() => setIsInviting(false)} />}
    </Card>
  );
}
