import { useLocalSearchParams, useRouter } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMaterials } from '../../hooks/useMaterials';
import { useProject } from '../../hooks/useProjects';
import { PlanningFallback } from '../cutting/PlanningFallback';
import { Button, NotFoundState, Screen } from '../ui';
import { MaterialsList } from './MaterialsList';

export function MaterialsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  const view = useMaterials(projectId);

  if (!project) {
    return (
      <Screen title={t('materials.title')}>
        <NotFoundState />
      </Screen>
    );
  }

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
      <MaterialsList
        projectId={projectId}
        materials={view.materials}
        purchaseCost={view.purchaseCost}
      />
    </Screen>
  );
}
