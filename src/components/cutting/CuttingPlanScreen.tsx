import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCuttingPlans } from '../../hooks/useCuttingPlans';
import { useWorkshop } from '../../hooks/useWorkshop';
import type { Project } from '../../services/api/records';
import { ProjectGate } from '../projects/ProjectGate';
import { Button, Screen, useToast } from '../ui';
import { PlanChips } from './PlanChips';
import { PlanList } from './PlanList';
import { PlanningFallback } from './PlanningFallback';
import { StaleLengthsBanner } from './StaleLengthsBanner';

function ProjectCuttingPlan({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const params = useLocalSearchParams<{ plan?: string }>();
  const projectId = project.id;
  const { kerfMm } = useWorkshop();
  const view = useCuttingPlans(projectId);
  const [selectedKey, setSelectedKey] = useState(params.plan);
  const { plans, status } = view;
  const plan = plans.find(({ key }) => key === selectedKey) ?? plans[0];

  const header = {
    title: t('cutting.title'),
    subtitle: t('cutting.subtitle', { project: project.name, kerfMm }),
    backHref: `/projects/${projectId}`,
  };
  if (!plan || status === 'failed') {
    return (
      <Screen {...header}>
        <PlanningFallback
          projectId={projectId}
          view={view}
          emptyTitle={t('cutting.empty.title')}
          emptyMessage={t('cutting.empty.message')}
        />
      </Screen>
    );
  }

  function rerunPlans(): void {
    view.rerun((isImproved) =>
      toast.show({ message: t(isImproved ? 'cutting.rerunImproved' : 'cutting.rerunUnchanged') }),
    );
  }

  return (
    <Screen
      {...header}
      body="fixed"
      textAction={
        <Button
          variant="text"
          label={t('cutting.rerun')}
          disabled={status === 'planning'}
          onPress={rerunPlans}
        />
      }
      toolbar={
        plans.length > 1 && <PlanChips plans={plans} value={plan.key} onChange={setSelectedKey} />
      }
      footer={
        <Button
          icon={Share}
          label={t('cutting.sendToCutter')}
          onPress={() => router.navigate(`/projects/${projectId}/export?document=production`)}
        />
      }
    >
      <StaleLengthsBanner projectId={projectId} />
      <PlanList
        key={plan.key}
        projectId={projectId}
        plan={plan}
        plans={plans}
        progress={status === 'planning' ? view.progress : null}
        onSelectPlan={setSelectedKey}
      />
    </Screen>
  );
}

export function CuttingPlanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProjectGate title={t('cutting.title')}>
      {(project) => <ProjectCuttingPlan project={project} />}
    </ProjectGate>
  );
}
