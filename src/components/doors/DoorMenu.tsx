import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoorActions } from '../../hooks/useDoorActions';
import { useIsInProduction } from '../../hooks/useIsInProduction';
import type { Door, Project } from '../../services/api/records';
import { ActionMenu, useConfirm, useGoBack, useToast } from '../ui';

interface DoorMenuProps {
  door: Door;
  doors: readonly Door[];
  project: Project;
}

export function DoorMenu({ door, doors, project }: DoorMenuProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const goBack = useGoBack(`/projects/${project.id}`);
  const { duplicateDoor, deleteDoor, restoreDoor } = useDoorActions();
  const isInProduction = useIsInProduction(project);
  const { label, widthMm, heightMm } = door;

  async function openDuplicate(): Promise<void> {
    const copy = await duplicateDoor(door, doors);
    router.replace(`/projects/${project.id}/doors/${copy.id}`);
    const message = t('doors.result.duplicated', { label: copy.label, sourceLabel: label });
    toast.show({ tone: 'success', message });
  }

  async function confirmDeletion(): Promise<void> {
    const sets = t('projects.setCount', { count: door.qty });
    const { modelName } = door.snapshot;
    const sentences = [t('doors.result.deleteMessage', { modelName, widthMm, heightMm, sets })];
    if (isInProduction) sentences.push(t('doors.result.deleteInProduction'));
    const isConfirmed = await confirm({
      title: t('doors.result.deleteTitle', { label }),
      message: sentences.join('\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDoor(door);
    goBack();
    toast.show({
      message: t('doors.result.deleted', { label }),
      action: { label: t('common.undo'), onPress: () => restoreDoor(door) },
    });
  }

  return (
    <ActionMenu
      title={label}
      subtitle={door.snapshot.modelName}
      actions={[
        { label: t('common.duplicate'), icon: Copy, onPress: openDuplicate },
        { label: t('common.delete'), icon: Trash, onPress: confirmDeletion, isDestructive: true },
      ]}
    />
  );
}
