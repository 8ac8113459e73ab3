import { router, useLocalSearchParams } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import LibraryBig from 'lucide-react-native/icons/library-big';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { useSyncNow } from '../../hooks/useSyncStatus';
import { sortByName } from '../../services/catalog/listing';
import { createSystem } from '../../services/catalog/newRecords';
import { matchesQuery } from '../../utils';
import {
  ActionSheet,
  Chips,
  EmptyState,
  Fab,
  List,
  NoResultsState,
  Screen,
  SearchField,
  spacing,
} from '../ui';
import { CatalogRowList } from './CatalogRowList';
import { SECTION_ICONS, SUPPLY_SECTIONS } from './catalogSections';
import { createSupplyDraft, type Draft } from './drafts';
import { DraftSheet } from './DraftSheet';
import { LibraryEmptyState } from './LibraryEmptyState';
import { MissingPricesBanner } from './MissingPricesBanner';
import { SystemCard } from './SystemCard';
import { useRecordRows } from './useRecordRows';

const SECTIONS = ['systems', ...SUPPLY_SECTIONS] as const;

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const catalog = useCatalog();
  const { createId } = useServices();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const { getSupplyRows } = useRecordRows(setDraft);
  const section = SECTIONS.find((candidate) => candidate === tab) ?? 'systems';
  const isEmpty = Object.keys(catalog[section]).length === 0;

  function addSystem(): void {
    setDraft({ kind: 'systems', record: createSystem(createId()), baseRevision: null });
  }

  function addRecord(): void {
    if (section === 'systems') setIsAddMenuOpen(true);
    else setDraft(createSupplyDraft(section, createId(), t));
  }

  function renderEmptyState(): ReactElement {
    const texts = {
      title: t(`catalog.emptyTitle.${section}`),
      message: t(`catalog.emptyMessage.${section}`),
    };
    if (section === 'systems') {
      return (
        <LibraryEmptyState
          {...texts}
          manualAction={{ label: t('catalog.createSystem'), onPress: addSystem }}
        />
      );
    }
    return (
      <EmptyState
        {...texts}
        icon={SECTION_ICONS[section]}
        action={{ label: t(`catalog.add.${section}`), icon: Plus, onPress: addRecord }}
        secondaryAction={{
          label: t('catalog.addFromLibrary'),
          onPress: () => router.navigate('/library'),
        }}
      />
    );
  }

  function renderList(): ReactElement {
    const noResultsState = <NoResultsState onClear={() => setQuery('')} />;
    if (section !== 'systems') {
      const rows = getSupplyRows(section).filter(({ title }) => matchesQuery(title, query));
      return <CatalogRowList key={section} rows={rows} emptyState={noResultsState} />;
    }
    return (
      <List
        data={sortByName(Object.values(catalog.systems)).filter(({ name }) =>
          matchesQuery(name, query),
        )}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SystemCard system={item} />}
        hasGaps
        ListHeaderComponent={<MissingPricesBanner style={styles.banner} />}
        ListEmptyComponent={noResultsState}
        onRefresh={syncNow}
      />
    );
  }

  return (
    <>
      <Screen
        isTab
        title={t('catalog.title')}
        body={isEmpty ? 'scroll' : 'fixed'}
        onRefresh={syncNow}
        toolbar={
          <>
            {SECTIONS.some((kind) => Object.keys(catalog[kind]).length > 0) && (
              <SearchField
                value={query}
                onChangeText={setQuery}
                placeholder={t('catalog.search')}
              />
            )}
            <Chips
              label={t('catalog.sections')}
              options={SECTIONS.map((value) => ({ value, label: t(`catalog.tabs.${value}`) }))}
              value={section}
              onChange={(value) => router.setParams({ tab: value })}
            />
          </>
        }
        fab={!isEmpty && <Fab label={t(`catalog.add.${section}`)} onPress={addRecord} />}
      >
        {isEmpty ? renderEmptyState() : renderList()}
      </Screen>
      {isAddMenuOpen && (
        <ActionSheet
          title={t('catalog.add.systems')}
          onClose={() => setIsAddMenuOpen(false)}
          actions={[
            {
              label: t('catalog.addFromLibrary'),
              description: t('catalog.addFromLibraryHint'),
              icon: LibraryBig,
              onPress: () => router.navigate('/library'),
            },
            {
              label: t('library.importFile'),
              description: t('library.importFileDescription'),
              icon: FileInput,
              onPress: () => router.navigate('/library/import'),
            },
            {
              label: t('catalog.createSystem'),
              description: t('catalog.createSystemHint'),
              icon: PencilRuler,
              onPress: addSystem,
            },
          ]}
        />
      )}
      {draft && <DraftSheet draft={draft} onClose={() => setDraft(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
