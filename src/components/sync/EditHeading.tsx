import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { useProject } from '../../hooks/useProjects';
import { joinDetails } from '../../utils';
import { Column, Text } from '../ui';

interface EditHeadingProps {
  title: string;
  projectId: string | null;
  editedAt: string;
}

export function EditHeading({ title, projectId, editedAt }: EditHeadingProps): ReactElement {
  const project = useProject(projectId ?? undefined);
  return (
    <Column gap="none">
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" color="textMuted">
        {joinDetails([project?.name, dayjs(editedAt).format('HH:mm DD/MM')])}
      </Text>
    </Column>
  );
}
