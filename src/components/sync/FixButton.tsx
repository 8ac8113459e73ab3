import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { useProjectContents } from '../../hooks/useProjectContents';
import { useProject } from '../../hooks/useProjects';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { Operation } from '../../hooks/useSyncIssues';
import type { DoorInput } from '../../services/api/records';
import { doorDraftSchema, getDraftKey } from '../../services/doors/draft';
import { createRejectedDraft } from '../../services/doors/openDraft';
import { Button } from '../ui';

/** Opens the Door form with the rejected input, unless that would replace a draft being typed. */
function FixDoorButton({ door }: { door: DoorInput }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, projectId, modelId } = door;
  const { status, doors } = useProjectContents(projectId);
  const storedDoor = doors.find((candidate) => candidate.id === id);
  const [draft, storeDraft] = useStoredValue(
    getDraftKey(projectId, storedDoor?.id),
    doorDraftSchema,
  );
  if (status !== 'ready' || (draft && draft.doorId !== id)) return null;

  function openForm(): void {
    storeDraft(draft ?? createRejectedDraft(door, storedDoor, language));
    router.navigate(
      `/projects/${projectId}/doors/${storedDoor ? `${id}/edit` : `new?modelId=${modelId}`}`,
    );
  }

  return <Button variant="secondary" label={t('sync.rejection.fix')} onPress={openForm} />;
}

function useEditorRoute(operation: Operation): string | null {
  const { models } = useCatalog();
  const [record] = operation.type === 'save' ? operation.records : [];
  const project = useProject(operation.projectId ?? record?.id);
  if (!record) return null;
  if (project) return `/projects/${project.id}`;
  if (record.id in models) return `/models/${record.id}`;
  if ('systemId' in record) return `/systems/${record.systemId}`;
  if (operation.kind === 'workshop') return '/settings';
  return 'active' in record ? '/catalog' : null;
}

/** Leads to the screen on which a rejected edit can be made again. */
export function FixButton({ operation }: { operation: Operation }): ReactElement | null {
  const { t } = useTranslation();
  const route = useEditorRoute(operation);
  const doors = operation.type === 'save' && operation.kind === 'doors' ? operation.records : [];
  if (doors.length === 1 && doors[0]) return <FixDoorButton door={doors[0]} />;
  if (route === null) return null;
  return (
    <Button
      variant="secondary"
      label={t('sync.rejection.fix')}
      onPress={() => router.navigate(route)}
    />
  );
}
