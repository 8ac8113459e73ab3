import { router } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMaterials } from '../../hooks/useMaterials';
import type { Project } from '../../services/api/records';
import { PlanningFallback } from '../cutting/PlanningFallback';
import { StaleLengthsBanner } from '../cutting/StaleLengthsBanner';
import { ProjectGate } from '../projects/ProjectGate';
import { Button, Screen } from '../ui';
import { MaterialsList } from './MaterialsList';

function ProjectMaterials({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const projectId = project.id;
  const view = useMaterials(projectId);

  const header = {
    title: t('materials.title'),
    subtitle: project.name,
    backHref: `/projects/${projectId}`,
  };
  if (!view.materials || view.doors.length === 0) {
    return (
      <Screen {...header}>
        <PlanningFallback
          projectId={projectId}
          view={view}
          emptyTitle={t('materials.empty.title')}
          emptyMessage={t('materials.empty.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      body="fixed"
      footer={
        <Button
          icon={ShoppingCart}
          label={t('materials.order')}
          onPress={() => router.navigate(`/projects/${projectId}/export?document=orders`)}
        />
      }
    >
      <StaleLengthsBanner projectId={projectId} />
      <MaterialsList
        projectId={projectId}
        materials={view.materials}
        purchaseCost={view.purchaseCost}
      />
    </Screen>
  );
}

export function MaterialsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProjectGate title={t('materials.title')}>
      {(project) => <ProjectMaterials project={project} />}
    </ProjectGate>
  );
}
