import { router, useLocalSearchParams } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { DoorModelInput } from '../../services/api/records';
import { getMissingConstants } from '../../services/calculation/door';
import { LAST_CHOICES_KEY, lastChoicesSchema } from '../../services/doors/defaults';
import { listActiveModels } from '../../services/doors/modelOptions';
import { ModelGrid } from '../models/ModelGrid';
import { ProjectGate } from '../projects/ProjectGate';
import { SampleDoor } from '../projects/SampleDoor';
import { EmptyState, IconButton, Screen, SearchField, useConfirm } from '../ui';
import { DoorDraftBanner } from './DoorDraftBanner';

function openLibrary(projectId: string): void {
  router.navigate(`/library?projectId=${projectId}`);
}

function EmptyCatalogState({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<SampleDoor height={180} />}
      title={t('doors.picker.emptyTitle')}
      message={t('doors.picker.emptyMessage')}
      action={{
        icon: LibraryBig,
        label: t('catalog.addFromLibrary'),
        onPress: () => openLibrary(projectId),
      }}
      secondaryAction={{
        label: t('doors.picker.openCatalog'),
        onPress: () => router.dismissTo('/catalog'),
      }}
    />
  );
}

interface ModelPickerProps {
  projectId: string;
  /** The model of the project's last door, whose system the picker starts on. */
  lastModelId: string | undefined;
  /** A system that was just imported, which the picker starts on instead. */
  importedSystemId: string | undefined;
}

function ModelPicker({ projectId, lastModelId, importedSystemId }: ModelPickerProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const catalog = useCatalog();
  const [lastChoices] = useStoredValue(LAST_CHOICES_KEY, lastChoicesSchema);
  const [systemId, setSystemId] = useState(
    importedSystemId ??
      catalog.models[lastModelId ?? '']?.systemId ??
      lastChoices?.systemId ??
      null,
  );
  const [query, setQuery] = useState<string | null>(null);
  const models = useMemo(() => listActiveModels(catalog), [catalog]);
  const header = { title: t('doors.picker.title'), backHref: `/projects/${projectId}` };

  async function selectModel(model: DoorModelInput): Promise<void> {
    const system = catalog.systems[model.systemId];
    const missingConstants = system ? getMissingConstants(model, system) : [];
    if (missingConstants.length === 0) {
      return router.navigate(`/projects/${projectId}/doors/new?modelId=${model.id}`);
    }
    const isConfirmed = await confirm({
      title: t('doors.picker.calibrateTitle'),
      message: t('doors.picker.calibrateMessage', { count: missingConstants.length }),
      confirmLabel: t('doors.picker.calibrate'),
    });
    if (isConfirmed) router.navigate(`/systems/${model.systemId}/calibrate?modelId=${model.id}`);
  }

  if (models.length === 0 || Object.keys(catalog.profiles).length === 0) {
    return (
      <Screen {...header}>
        <EmptyCatalogState projectId={projectId} />
      </Screen>
    );
  }
  const isSearching = query !== null;
  return (
    <Screen
      {...header}
      body="fixed"
      actions={
        <>
          <IconButton
            icon={LibraryBig}
            label={t('catalog.addFromLibrary')}
            onPress={() => openLibrary(projectId)}
          />
          <IconButton
            icon={isSearching ? X : Search}
            label={t(isSearching ? 'common.close' : 'common.search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        </>
      }
      toolbar={
        isSearching && (
          <SearchField
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={t('models.search')}
          />
        )
      }
    >
      <ModelGrid
        models={models}
        systems={catalog.systems}
        systemId={systemId}
        onSystemChange={setSystemId}
        query={query ?? ''}
        onClearQuery={() => setQuery('')}
        onSelect={(model) => void selectModel(model)}
        header={<DoorDraftBanner projectId={projectId} />}
      />
    </Screen>
  );
}

export function ModelPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemId } = useLocalSearchParams<{ systemId?: string }>();
  return (
    <ProjectGate title={t('doors.picker.title')}>
      {(project, { doors }) => (
        <ModelPicker
          key={systemId}
          projectId={project.id}
          importedSystemId={systemId}
          lastModelId={doors[doors.length - 1]?.modelId}
        />
      )}
    </ProjectGate>
  );
}
