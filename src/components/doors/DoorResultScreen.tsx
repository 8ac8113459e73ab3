import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProjectPricing } from '../../hooks/useProjectPricing';
import { useIsPending, useSyncNow } from '../../hooks/useSyncStatus';
import type { Door, Project } from '../../services/api/records';
import { joinDetails } from '../../utils';
import { ProjectGate } from '../projects/ProjectGate';
import { StaleDoorBanner } from '../recalculate/RecalculateBanner';
import { Banner, Button, NotFoundState, PendingMark, Row, Screen, Section } from '../ui';
import { CostSection } from './CostSection';
import { AccessorySection, PaneSection, PartList } from './DoorContents';
import { DoorDraftBanner } from './DoorDraftBanner';
import { DoorFacts } from './DoorFacts';
import { DoorMenu } from './DoorMenu';
import { DrawingCard } from './DrawingCard';
import { PriceStat } from './PriceStat';

const DRAWING_HEIGHT = 220;

interface DoorResultProps {
  door: Door;
  doors: readonly Door[];
  project: Project;
}

function DoorResult({ door, doors, project }: DoorResultProps): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const isPending = useIsPending(door.id);
  const lines = useProjectPricing(project.id)?.pricing.lines;
  const line = lines?.find((candidate) => candidate.door.id === door.id) ?? null;

  return (
    <Screen
      title={joinDetails([door.label, door.snapshot.modelName])}
      subtitle={door.snapshot.systemName}
      backHref={`/projects/${project.id}`}
      onRefresh={syncNow}
      actions={
        <>
          {isPending && <PendingMark />}
          <DoorMenu door={door} doors={doors} project={project} />
        </>
      }
      footer={
        <Row>
          <PriceStat pricing={line} isOwnPrice={door.priceOverride !== null} />
          <Button
            icon={Pencil}
            label={t('doors.result.edit')}
            onPress={() => router.navigate(`/projects/${project.id}/doors/${door.id}/edit`)}
            style={styles.editButton}
          />
        </Row>
      }
    >
      <DoorDraftBanner projectId={project.id} doorId={door.id} />
      <StaleDoorBanner door={door} />
      {door.snapshot.keptFormulaDigest !== null && (
        <Banner icon={Lock} message={t('doors.form.keptLengths')} />
      )}
      <DrawingCard elevation={door.elevation} height={DRAWING_HEIGHT} />
      <DoorFacts door={door} />
      <Section
        title={t('doors.contents.cutLengths')}
        detail={joinDetails([
          t('doors.contents.partCount', { count: door.parts.length }),
          t('doors.contents.perSet'),
        ])}
      >
        <PartList result={door} />
      </Section>
      <PaneSection result={door} />
      <AccessorySection result={door} />
      {line && <CostSection line={line} project={project} />}
    </Screen>
  );
}

export function DoorResultScreen(): ReactElement {
  const { t } = useTranslation();
  const { doorId } = useLocalSearchParams<{ doorId: string }>();
  return (
    <ProjectGate title={t('doors.title')}>
      {(project, { doors }) => {
        const door = doors.find(({ id }) => id === doorId);
        return door ? (
          <DoorResult door={door} doors={doors} project={project} />
        ) : (
          <Screen title={t('doors.title')} backHref={`/projects/${project.id}`}>
            <NotFoundState title={t('doors.notFound')} />
          </Screen>
        );
      }}
    </ProjectGate>
  );
}

const styles = StyleSheet.create({ editButton: { width: '48%' } });
