import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { useIsPending, useSyncNow } from '../../hooks/useSyncStatus';
import { listSystemRecords } from '../../services/catalog/listing';
import { createSystem } from '../../services/catalog/newRecords';
import type { Draft } from '../catalog/drafts';
import { DraftSheet } from '../catalog/DraftSheet';
import { LibraryEmptyState } from '../catalog/LibraryEmptyState';
import { Fab, PendingMark, Screen, SearchField } from '../ui';
import { ModelGrid } from './ModelGrid';

function ModelPendingMark({ modelId }: { modelId: string }): ReactElement | null {
  return useIsPending(modelId) ? <PendingMark /> : null;
}

/** The Models tab, or one system's models when the route names a system. */
export function ModelsScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemId: routeSystemId } = useLocalSearchParams<{ systemId?: string }>();
  const catalog = useCatalog();
  const { createId } = useServices();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');
  const [filterSystemId, setFilterSystemId] = useState<string | null>(null);
  const [systemDraft, setSystemDraft] = useState<Draft | null>(null);
  const isTab = routeSystemId === undefined;
  const models = useMemo(
    () =>
      isTab ? Object.values(catalog.models) : listSystemRecords(catalog.models, routeSystemId),
    [catalog.models, isTab, routeSystemId],
  );
  const headerProps = {
    isTab,
    title: t('models.title'),
    subtitle: catalog.systems[routeSystemId ?? '']?.name,
  };

  function addModel(): void {
    const systemId = routeSystemId ?? filterSystemId;
    router.navigate({ pathname: '/models/new', params: systemId ? { systemId } : {} });
  }

  if (models.length === 0) {
    const addSystem = (): void =>
      setSystemDraft({ kind: 'systems', record: createSystem(createId()), baseRevision: null });
    const hasSystems = Object.keys(catalog.systems).length > 0;
    return (
      <Screen {...headerProps} onRefresh={syncNow}>
        <LibraryEmptyState
          title={t('models.empty.title')}
          message={t('models.empty.message')}
          manualAction={
            hasSystems
              ? { label: t('models.empty.create'), onPress: addModel }
              : { label: t('catalog.createSystem'), onPress: addSystem }
          }
        />
        {systemDraft && <DraftSheet draft={systemDraft} onClose={() => setSystemDraft(null)} />}
      </Screen>
    );
  }

  return (
    <Screen
      {...headerProps}
      body="fixed"
      toolbar={
        <SearchField value={query} onChangeText={setQuery} placeholder={t('models.search')} />
      }
      fab={<Fab label={t('models.add')} onPress={addModel} />}
    >
      <ModelGrid
        models={models}
        systems={catalog.systems}
        systemId={filterSystemId}
        onSystemChange={isTab ? setFilterSystemId : undefined}
        query={query}
        onClearQuery={() => setQuery('')}
        onSelect={({ id }) => router.navigate(`/models/${id}`)}
        renderMarks={({ id }) => <ModelPendingMark modelId={id} />}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
