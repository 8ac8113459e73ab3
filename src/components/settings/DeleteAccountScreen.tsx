import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  useDeleteAccount,
  useDeletionSummary,
  type DeletionSummary,
} from '../../hooks/useAccountData';
import { useSession } from '../../hooks/useSession';
import { currentPasswordSchema } from '../../services/forms/passwordSchemas';
import { PasswordField } from '../auth/CredentialFields';
import { useServerSubmit } from '../auth/useServerSubmit';
import { QueryState } from '../sync/QueryState';
import {
  AmountRow,
  Banner,
  Button,
  RowGroup,
  Screen,
  useConfirm,
  useToast,
  useZodForm,
} from '../ui';

const deletionSchema = z.object({ password: currentPasswordSchema });

function DeletionForm({ summary }: { summary: DeletionSummary }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { account } = useSession();
  const deleteAccount = useDeleteAccount();
  const form = useZodForm(deletionSchema, { password: '' });
  const { deletesWorkshop, memberCount, projectCount } = summary;
  const memberScope = account?.membership ? 'accountOnly' : 'noWorkshop';
  const scope = deletesWorkshop ? 'withWorkshop' : memberScope;

  async function confirmAndDelete({ password }: { password: string }): Promise<void> {
    const isConfirmed = await confirm({
      title: t(
        deletesWorkshop ? 'account.deletion.confirmWorkshop' : 'account.deletion.confirmAccount',
      ),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount({ password, confirmWorkshopDeletion: deletesWorkshop });
    toast.show({ message: t('account.deletion.deleted') });
  }
  const submitDeletion = useServerSubmit(form, confirmAndDelete, { wrong_password: 'password' });

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button variant="danger" label={t('account.deletion.submit')} onPress={submitDeletion} />
      }
    >
      <Banner tone="danger" message={t(`account.deletion.${scope}`, { email: account?.email })} />
      {deletesWorkshop && (
        <RowGroup>
          <AmountRow
            isTotal
            label={t('account.deletion.projectCount')}
            value={String(projectCount)}
          />
          <AmountRow
            isTotal
            label={t('account.deletion.memberCount')}
            value={String(memberCount)}
          />
        </RowGroup>
      )}
      {deletesWorkshop && memberCount > 0 && (
        <Button
          variant="secondary"
          label={t('account.deletion.transferFirst')}
          onPress={() => router.navigate('/settings/team')}
        />
      )}
      <PasswordField form={form} name="password" label={t('auth.password')} />
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionSummary();
  if (query.data) return <DeletionForm summary={query.data} />;
  return (
    <Screen title={t('account.deletion.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
