import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './uiContext';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the header, the Android back button or the iOS swipe removes a screen with unsaved
 * changes. After saving, call `allowLeave` before navigating.
 */
export function useUnsavedChangesGuard(
  isDirty: boolean,
  onDiscard?: () => void,
): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeaveAllowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
