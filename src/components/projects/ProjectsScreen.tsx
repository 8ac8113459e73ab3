import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useProjects } from '../../hooks/useProjects';
import { useSyncNow } from '../../hooks/useSyncStatus';
import { useWorkshop } from '../../hooks/useWorkshop';
import { filterProjects, type ProjectFilter } from '../../services/projects/filterProjects';
import { PROJECT_STATUSES } from '../../services/projects/projectForm';
import { SyncIndicator } from '../sync/SyncIndicator';
import { Chips, EmptyState, Fab, List, NoResultsState, Screen, SearchField } from '../ui';
import { ProjectCard } from './ProjectCard';
import { SampleDoor } from './SampleDoor';

const NO_FILTER: ProjectFilter = { query: '', status: null };

function openProjectForm(): void {
  router.navigate('/projects/new');
}

function NoProjectsState(): ReactElement {
  const { t } = useTranslation();
  const isCatalogEmpty = Object.keys(useCatalog().systems).length === 0;
  const libraryAction = {
    label: t('projects.list.addFromLibrary'),
    onPress: () => router.navigate('/library'),
  };
  return (
    <EmptyState
      illustration={<SampleDoor height={220} />}
      title={t('projects.list.emptyTitle')}
      message={t('projects.list.emptyMessage')}
      action={{ label: t('projects.list.create'), icon: Plus, onPress: openProjectForm }}
      secondaryAction={isCatalogEmpty ? libraryAction : undefined}
    />
  );
}

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const projects = useProjects();
  const { vatPct } = useWorkshop();
  const syncNow = useSyncNow();
  const [filter, setFilter] = useState(NO_FILTER);
  const matchingProjects = useMemo(() => filterProjects(projects, filter), [projects, filter]);
  const header = { title: t('projects.tabs.projects'), isTab: true, textAction: <SyncIndicator /> };

  if (projects.length === 0) {
    return (
      <Screen {...header} onRefresh={syncNow}>
        <NoProjectsState />
      </Screen>
    );
  }

  const toolbar = (
    <>
      <SearchField
        placeholder={t('projects.list.search')}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      <Chips
        label={t('projects.status.label')}
        options={[
          { value: null, label: t('common.all') },
          ...PROJECT_STATUSES.map((value) => ({ value, label: t(`projects.status.${value}`) })),
        ]}
        value={filter.status}
        onChange={(status) => setFilter({ ...filter, status })}
      />
    </>
  );
  return (
    <Screen
      {...header}
      body="fixed"
      toolbar={toolbar}
      fab={<Fab label={t('projects.list.create')} onPress={openProjectForm} />}
    >
      <List
        data={matchingProjects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <ProjectCard project={item} vatPct={vatPct} />}
        ListEmptyComponent={<NoResultsState onClear={() => setFilter(NO_FILTER)} />}
        onRefresh={syncNow}
        hasGaps
      />
    </Screen>
  );
}
