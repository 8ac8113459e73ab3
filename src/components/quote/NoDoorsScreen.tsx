import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../services/api/records';
import { createAddDoorAction } from '../projects/createAddDoorAction';
import { SampleDoor } from '../projects/SampleDoor';
import { EmptyState, Screen } from '../ui';
import { RevisionList } from './RevisionList';

/** Quotes exported before the doors were deleted stay reachable. */
export function NoDoorsScreen({
  title,
  project,
}: {
  title: string;
  project: Project;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title} subtitle={project.name}>
      <EmptyState
        illustration={<SampleDoor height={200} />}
        title={t('quote.empty.title')}
        message={t('quote.empty.message')}
        action={createAddDoorAction(project.id, t)}
      />
      <RevisionList projectId={project.id} />
    </Screen>
  );
}
