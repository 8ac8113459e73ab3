import { useTranslation } from 'react-i18next';

import { useConfirm } from '../ui';

/** Returns a function that asks before removing a row from the model that is being edited. */
export function useConfirmRemoval(): (name: string, removeRow: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (name, removeRow) => {
    const isConfirmed = await confirm({
      title: t('catalog.actions.deleteTitle', { name }),
      message: t('models.editor.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) removeRow();
  };
}
