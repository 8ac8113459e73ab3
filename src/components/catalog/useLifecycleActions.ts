import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEdits } from '../../hooks/useEdits';
import { useSetRecordActive } from '../../hooks/useSetRecordActive';
import { toFailure } from '../../services/api/errors';
import type { CatalogKind, RecordByKind } from '../../services/api/kinds';
import { useConfirm, useToast, type MenuAction } from '../ui';

/** A catalog item that can be deleted and, if it has an active state, deactivated. */
interface LifecycleItem {
  name: string;
  activation?: { isActive: boolean; setIsActive: (isActive: boolean) => Promise<void> };
  /** Names what goes with the item. */
  deleteMessage?: string;
  /** Rejects with the code `in_use` if the item must stay. */
  deleteItem: () => Promise<void>;
  restoreItem: () => Promise<void>;
  onDeleted?: () => void;
}

interface LifecycleActions {
  isDeleting: boolean;
  getActions: (item: LifecycleItem) => (MenuAction | false)[];
  /** Binds a stored record to `getActions`. */
  createLifecycleItem: <Kind extends CatalogKind>(
    kind: Kind,
    record: RecordByKind[Kind],
  ) => LifecycleItem;
}

/** The menu actions that deactivate and delete catalog items, with their dialogs and undo. */
export function useLifecycleActions(): LifecycleActions {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { deleteRecord, restoreRecord } = useEdits();
  const setRecordActive = useSetRecordActive();
  const [isDeleting, setIsDeleting] = useState(false);

  async function changeActivation(
    { name, activation }: LifecycleItem,
    isActive: boolean,
  ): Promise<void> {
    await activation?.setIsActive(isActive);
    toast.show({
      message: t(isActive ? 'catalog.actions.activated' : 'catalog.actions.deactivated', { name }),
    });
  }

  async function offerDeactivation(item: LifecycleItem): Promise<void> {
    if (!item.activation?.isActive) {
      toast.show({ tone: 'neutral', message: t('catalog.actions.inUseInactiveMessage') });
      return;
    }
    const isConfirmed = await confirm({
      title: t('catalog.actions.inUseTitle', { name: item.name }),
      message: t('catalog.actions.inUseMessage'),
      confirmLabel: t('catalog.actions.deactivate'),
    });
    if (isConfirmed) await changeActivation(item, false);
  }

  /** Resolves with false if the item is in use. */
  async function tryDelete(item: LifecycleItem): Promise<boolean> {
    setIsDeleting(true);
    try {
      await item.deleteItem();
      return true;
    } catch (error) {
      setIsDeleting(false);
      if (toFailure(error).code === 'in_use') return false;
      throw error;
    }
  }

  async function confirmDelete(item: LifecycleItem): Promise<void> {
    const { name } = item;
    const isConfirmed = await confirm({
      title: t('catalog.actions.deleteTitle', { name }),
      message: item.deleteMessage ?? t('catalog.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!(await tryDelete(item))) return offerDeactivation(item);
    item.onDeleted?.();
    toast.show({
      message: t('catalog.actions.deleted', { name }),
      action: { label: t('common.undo'), onPress: item.restoreItem },
    });
  }

  return {
    isDeleting,
    getActions: (item) => [
      item.activation?.isActive === true && {
        label: t('catalog.actions.deactivate'),
        icon: Archive,
        onPress: () => changeActivation(item, false),
      },
      item.activation?.isActive === false && {
        label: t('catalog.actions.activate'),
        icon: ArchiveRestore,
        onPress: () => changeActivation(item, true),
      },
      {
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmDelete(item),
      },
    ],
    createLifecycleItem: (kind, record) => ({
      name: record.name,
      activation: {
        isActive: record.active,
        setIsActive: (isActive) => setRecordActive(kind, record.id, isActive),
      },
      deleteItem: () => deleteRecord({ kind, id: record.id }),
      restoreItem: () => restoreRecord({ kind, id: record.id }),
    }),
  };
}
