import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatPrice } from '../../hooks/useFormatMoney';
import { useIsPending } from '../../hooks/useSyncStatus';
import type { Project, ProjectStatus } from '../../services/api/records';
import { calculateProjectTotals } from '../../services/calculation/pricing';
import { joinDetails } from '../../utils';
import { DoorElevation } from '../drawing';
import { Badge, Card, Column, PendingMark, Row, Text, type Tone } from '../ui';

const THUMBNAIL_SIZE = 42;
const STATUS_TONES: Record<ProjectStatus, Tone> = {
  draft: 'neutral',
  quoted: 'info',
  inProduction: 'warning',
  done: 'success',
};

function formatDay(timestamp: string, t: TFunction): string {
  const day = dayjs(timestamp);
  const today = dayjs();
  if (day.isSame(today, 'day')) return t('projects.list.today');
  if (day.isSame(today.subtract(1, 'day'), 'day')) return t('projects.list.yesterday');
  return day.format(day.isSame(today, 'year') ? 'DD/MM' : 'DD/MM/YYYY');
}

interface ProjectCardProps {
  project: Project;
  vatPct: number;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  vatPct,
}: ProjectCardProps): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const isPending = useIsPending(project.id);
  const totals = calculateProjectTotals({ subtotal: project.subtotal, project, vatPct });
  const setCountText =
    project.doorCount === 0
      ? t('projects.list.noDoors')
      : t('projects.setCount', { count: project.doorCount });

  return (
    <Card onPress={() => router.navigate(`/projects/${project.id}`)}>
      <Column gap="none">
        <Row align="flex-start">
          <Text variant="subheading" style={styles.name}>
            {project.name}
          </Text>
          <Badge
            label={t(`projects.status.${project.status}`)}
            tone={STATUS_TONES[project.status]}
          />
        </Row>
        <Text variant="caption" color="textMuted">
          {joinDetails([project.client, setCountText])}
        </Text>
      </Column>
      <Row align="flex-end">
        <Row gap="xs" fill wrap style={styles.thumbnails}>
          {project.thumbnails.map((elevation, index) => (
            <DoorElevation
              key={index}
              elevation={elevation}
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
            />
          ))}
        </Row>
        <Column gap="none" align="flex-end">
          <Row gap="xs">
            {isPending && <PendingMark />}
            <Text variant="caption" color="textMuted">
              {formatDay(project.updatedAt, t)}
            </Text>
          </Row>
          <Text variant="subheading" tabular color={totals ? 'text' : 'warning'}>
            {formatPrice(totals?.total ?? null)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  name: { flex: 1 },
  // A thumbnail that does not fit beside a long total wraps out of view as a whole.
  thumbnails: { height: THUMBNAIL_SIZE, overflow: 'hidden' },
});
