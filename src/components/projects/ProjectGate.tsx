import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjectContents, type ProjectContentsView } from '../../hooks/useProjectContents';
import { useProject } from '../../hooks/useProjects';
import type { Project } from '../../services/api/records';
import { ErrorState, LoadingState, NotFoundState, Screen } from '../ui';

interface ProjectGateProps {
  /** The header's title while the project is not ready. It defaults to the project's name. */
  title?: string;
  children: (project: Project, contents: ProjectContentsView) => ReactElement;
}

/** Renders `children` once the route's project is on the device, and its other states until then. */
export function ProjectGate({ title, children }: ProjectGateProps): ReactElement {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  const contents = useProjectContents(projectId);
  if (project && contents.status === 'ready') return children(project, contents);

  return (
    <Screen title={title ?? project?.name ?? t('projects.detail.title')}>
      {!project && <NotFoundState />}
      {project && contents.status === 'loading' && <LoadingState />}
      {project && contents.status === 'unavailable' && (
        <ErrorState
          icon={CloudOff}
          title={t('projects.detail.unavailableTitle')}
          message={t('projects.detail.unavailableMessage')}
          onRetry={contents.retry}
        />
      )}
    </Screen>
  );
}
