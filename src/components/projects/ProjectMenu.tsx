import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Hammer from 'lucide-react-native/icons/hammer';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjectActions } from '../../hooks/useProjectActions';
import type { Door, Project, ProjectStatus } from '../../services/api/records';
import { ActionMenu, useConfirm, useGoBack, useToast } from '../ui';

const STATUS_ICONS = { draft: Undo, inProduction: Hammer, done: CircleCheck };
/** A project becomes quoted by exporting a quote, not from this menu. */
const NEXT_STATUSES: Record<ProjectStatus, (keyof typeof STATUS_ICONS)[]> = {
  draft: ['inProduction'],
  quoted: ['inProduction', 'draft'],
  inProduction: ['done', 'draft'],
  done: ['draft'],
};

export function ProjectMenu({ project, doors }: { project: Project; doors: Door[] }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const goBack = useGoBack();
  const { setStatus, saveDuplicate, deleteProject, restoreProject } = useProjectActions(project);

  async function openDuplicate(): Promise<void> {
    router.replace(`/projects/${await saveDuplicate(doors)}`);
    toast.show({ message: t('projects.actions.duplicated') });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('projects.actions.deleteTitle', { name: project.name }),
      message: t('projects.actions.deleteMessage', { count: project.doorCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProject();
    goBack();
    toast.show({
      message: t('projects.actions.deleted', { name: project.name }),
      action: { label: t('common.undo'), onPress: restoreProject },
    });
  }

  return (
    <ActionMenu
      title={project.name}
      actions={[
        {
          label: t('projects.actions.edit'),
          icon: Pencil,
          onPress: () => router.navigate(`/projects/${project.id}/edit`),
        },
        ...NEXT_STATUSES[project.status].map((status) => ({
          label: t(`projects.actions.setStatus.${status}`),
          icon: STATUS_ICONS[status],
          onPress: () => setStatus(status),
        })),
        { label: t('common.duplicate'), icon: Copy, onPress: openDuplicate },
        { label: t('common.delete'), icon: Trash, onPress: confirmAndDelete, isDestructive: true },
      ]}
    />
  );
}
