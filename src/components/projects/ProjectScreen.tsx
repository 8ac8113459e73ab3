import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjectPricing } from '../../hooks/useProjectPricing';
import { useSyncNow } from '../../hooks/useSyncStatus';
import type { Door, Project } from '../../services/api/records';
import { describeVaryingMaterials } from '../../services/projects/describeMaterials';
import { joinDetails } from '../../utils';
import { DoorDraftBanner } from '../doors/DoorDraftBanner';
import { MissingPricesNotice } from '../quote/MissingPricesNotice';
import { RecalculateBanner } from '../recalculate/RecalculateBanner';
import { Button, Column, EmptyState, GroupedRow, List, Screen, SectionHeader } from '../ui';
import { createAddDoorAction } from './createAddDoorAction';
import { DoorRow } from './DoorRow';
import { ProjectGate } from './ProjectGate';
import { ProjectMenu } from './ProjectMenu';
import { ProjectSummaryCard } from './ProjectSummaryCard';
import { SampleDoor } from './SampleDoor';

interface ProjectProps {
  project: Project;
  doors: Door[];
}

function DoorList({ project, doors }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const prices = useProjectPricing(project.id);
  const pricing = prices?.pricing;
  const pricesByDoorId = useMemo(
    () => new Map(pricing?.lines.map(({ door, price }) => [door.id, price])),
    [pricing],
  );
  const materialsByDoorId = useMemo(() => describeVaryingMaterials(doors), [doors]);
  const header = (
    <Column>
      <DoorDraftBanner projectId={project.id} />
      <RecalculateBanner projectId={project.id} />
      {pricing && (
        <MissingPricesNotice projectId={project.id} missingPrices={pricing.missingPrices} />
      )}
      <ProjectSummaryCard project={project} doors={doors} prices={prices} />
      <SectionHeader title={t('projects.detail.doors')} />
    </Column>
  );
  return (
    <List
      data={doors}
      keyExtractor={(door) => door.id}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={doors.length}>
          <DoorRow
            door={item}
            price={pricesByDoorId.get(item.id)}
            materialsText={materialsByDoorId.get(item.id)}
          />
        </GroupedRow>
      )}
      ListHeaderComponent={header}
      onRefresh={syncNow}
    />
  );
}

function ProjectDetail({ project, doors }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const hasDoors = doors.length > 0;
  return (
    <Screen
      title={project.name}
      subtitle={joinDetails([project.client, t(`projects.status.${project.status}`)])}
      actions={<ProjectMenu project={project} doors={doors} />}
      body={hasDoors ? 'fixed' : 'scroll'}
      footer={<Button {...createAddDoorAction(project.id, t)} />}
    >
      {hasDoors ? (
        <DoorList project={project} doors={doors} />
      ) : (
        <>
          <DoorDraftBanner projectId={project.id} />
          <EmptyState
            illustration={<SampleDoor height={220} />}
            title={t('projects.detail.emptyTitle')}
            message={t('projects.detail.emptyMessage')}
          />
        </>
      )}
    </Screen>
  );
}

export function ProjectScreen(): ReactElement {
  return (
    <ProjectGate>
      {(project, { doors }) => <ProjectDetail project={project} doors={doors} />}
    </ProjectGate>
  );
}
