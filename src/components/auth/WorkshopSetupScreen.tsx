import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSession, useSessionActions } from '../../hooks/useSession';
import { createTextSchema } from '../../services/forms';
import { newWorkshopSchema } from '../../services/settings/settingsForms';
import {
  ActionMenu,
  ASCII_INPUT_PROPS,
  Banner,
  Button,
  FormNumberField,
  FormTextField,
  KeyValueRow,
  RowGroup,
  Screen,
  SegmentedControl,
  useZodForm,
} from '../ui';
import { useConfirmSignOut } from './useConfirmSignOut';
import { useServerSubmit } from './useServerSubmit';

const INITIAL_KERF_MM = 5;
const joinSchema = z.object({ inviteCode: createTextSchema({ isRequired: true }) });

export function WorkshopSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { account, endReason } = useSession();
  const { createWorkshop, joinWorkshop } = useSessionActions();
  const confirmAndSignOut = useConfirmSignOut(
    endReason === 'removed' ? t('auth.setup.unsent') : null,
  );
  const [isJoining, setIsJoining] = useState(false);
  const createForm = useZodForm(newWorkshopSchema, { name: '', kerfMm: String(INITIAL_KERF_MM) });
  const joinForm = useZodForm(joinSchema, { inviteCode: '' });
  const submitCreate = createForm.handleSubmit((values) => createWorkshop(values));
  const submitJoin = useServerSubmit(joinForm, joinWorkshop, { invalid_invite_code: 'inviteCode' });

  return (
    <Screen
      title={t('auth.setup.title')}
      subtitle={account?.email}
      onBack={confirmAndSignOut}
      actions={
        <ActionMenu
          title={t('settings.sections.account')}
          actions={[
            { label: t('account.signOut.action'), icon: LogOut, onPress: confirmAndSignOut },
            {
              label: t('account.deletion.title'),
              icon: Trash,
              isDestructive: true,
              onPress: () => router.navigate('/delete-account'),
            },
          ]}
        />
      }
      footer={
        <Button
          label={t(isJoining ? 'auth.setup.join' : 'auth.setup.create')}
          onPress={isJoining ? submitJoin : submitCreate}
        />
      }
    >
      {endReason === 'removed' && <Banner tone="warning" message={t('auth.setup.removed')} />}
      <SegmentedControl
        label={t('auth.setup.mode')}
        options={[
          { value: false, label: t('auth.setup.create') },
          { value: true, label: t('auth.setup.join') },
        ]}
        value={isJoining}
        onChange={setIsJoining}
      />
      {isJoining ? (
        <FormTextField
          form={joinForm}
          name="inviteCode"
          label={t('account.team.inviteCode')}
          hint={t('auth.setup.inviteCodeHint')}
          size="large"
          {...ASCII_INPUT_PROPS}
          autoCapitalize="characters"
          onSubmit={submitJoin}
        />
      ) : (
        <>
          <FormTextField
            form={createForm}
            name="name"
            label={t('settings.details.name')}
            hint={t('auth.setup.nameHint')}
            next="kerfMm"
          />
          <FormNumberField
            form={createForm}
            name="kerfMm"
            kind="length"
            label={t('settings.cutting.kerfMm')}
            hint={t('auth.setup.kerfHint')}
            onSubmit={submitCreate}
          />
          <RowGroup>
            <KeyValueRow label={t('auth.setup.currency')} value={t('auth.setup.currencyValue')} />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
