import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useProjectContents } from '../../hooks/useProjectContents';
import { useProject } from '../../hooks/useProjects';
import { findModelRecords } from '../../services/calculation/door';
import { ProjectGate } from '../projects/ProjectGate';
import { NotFoundState, Screen } from '../ui';
import { DoorForm } from './DoorForm';

/** Adds a door of `modelId`, or edits `doorId`. An open form outlives the deletion of its records. */
export function DoorFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectId, doorId, modelId } = useLocalSearchParams<{
    projectId: string;
    doorId?: string;
    modelId?: string;
  }>();
  const catalog = useCatalog();
  const storedProject = useProject(projectId);
  const contents = useProjectContents(projectId);
  const storedDoor = contents.doors.find(({ id }) => id === doorId);

  const project = useLastDefined(storedProject);
  const doors = useLastDefined(contents.status === 'ready' ? contents.doors : undefined);
  const door = useLastDefined(storedDoor);
  const initialModelId = doorId === undefined ? modelId : door?.modelId;
  const initialRecords = useLastDefined(
    useMemo(
      () => findModelRecords(catalog, initialModelId ?? '') ?? undefined,
      [catalog, initialModelId],
    ),
  );

  if (project && doors && initialRecords) {
    const isDoorDeleted = door !== undefined && !storedDoor && contents.status === 'ready';
    return (
      <DoorForm
        key={doorId}
        project={project}
        doors={doors}
        door={door ?? null}
        initialRecords={initialRecords}
        isDeleted={!storedProject || isDoorDeleted}
      />
    );
  }
  return (
    <ProjectGate title={t('doors.title')}>
      {() => (
        <Screen title={t('doors.title')} backHref={`/projects/${projectId}`}>
          <NotFoundState title={t(doorId ? 'doors.notFound' : 'doors.errors.missingModel')} />
        </Screen>
      )}
    </ProjectGate>
  );
}
