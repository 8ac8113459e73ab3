import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useServices } from '../../hooks/useServices';
import type { ProfileSystem } from '../../services/api/records';
import { summarizeSystem } from '../../services/catalog/summaries';
import {
  ActionMenu,
  Button,
  Chips,
  Column,
  EmptyState,
  Note,
  NotFoundState,
  Screen,
  spacing,
  useGoBack,
} from '../ui';
import type { CatalogRowData } from './CatalogRow';
import { CatalogRowList } from './CatalogRowList';
import { SECTION_ICONS, SUPPLY_SECTIONS, SYSTEM_SECTIONS } from './catalogSections';
import { createSectionDraft, type Draft } from './drafts';
import { DraftSheet } from './DraftSheet';
import { SystemOverview } from './SystemOverview';
import { useDuplicateSystem } from './useDuplicateSystem';
import { useLifecycleActions } from './useLifecycleActions';
import { useRecordRows } from './useRecordRows';
import { useSystemItemRows } from './useSystemItemRows';

const SECTIONS = [...SYSTEM_SECTIONS, ...SUPPLY_SECTIONS] as const;

export function SystemDetailScreen(): ReactElement {
  const { systemId } = useLocalSearchParams<{ systemId: string }>();
  const system = useLastDefined(useCatalog().systems[systemId]);
  return system ? <SystemDetail system={system} /> : <SystemNotFound />;
}

function SystemNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('catalog.title')} backHref="/catalog">
      <NotFoundState title={t('catalog.system.notFound')} />
    </Screen>
  );
}

function SystemDetail({ system }: { system: ProfileSystem }): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { createId } = useServices();
  const goBack = useGoBack('/catalog');
  const duplicateSystem = useDuplicateSystem();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('profiles');
  const [draft, setDraft] = useState<Draft | null>(null);
  const { isDeleting, getActions, createLifecycleItem } = useLifecycleActions();
  const { getProfileRows, getSupplyRows } = useRecordRows(setDraft);
  const { getColorRows, getConstantRows } = useSystemItemRows(system, setDraft);
  const summary = useMemo(() => summarizeSystem(system, catalog), [system, catalog]);
  // The system is already hidden while the server decides whether it may be deleted.
  if (!catalog.systems[system.id] && !isDeleting) return <SystemNotFound />;

  function getRows(): CatalogRowData[] {
    if (section === 'profiles') return getProfileRows(system.id);
    if (section === 'colors') return getColorRows();
    if (section === 'constants') return getConstantRows();
    return getSupplyRows(section);
  }

  const menuActions = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => setDraft({ kind: 'systems', record: system, baseRevision: system.revision }),
    },
    { label: t('common.duplicate'), icon: Copy, onPress: () => duplicateSystem(system) },
    ...getActions({
      ...createLifecycleItem('systems', system),
      deleteMessage: t('catalog.system.deleteMessage', {
        profiles: t('catalog.system.profileCount', { count: summary.profileCount }),
        models: t('catalog.system.modelCount', { count: summary.models.length }),
      }),
      onDeleted: goBack,
    }),
  ];

  return (
    <Screen
      title={system.name}
      subtitle={t(`catalog.materials.${system.material}`)}
      backHref="/catalog"
      body="fixed"
      actions={<ActionMenu title={system.name} actions={menuActions} />}
      footer={
        <Button
          icon={Plus}
          label={t(`catalog.add.${section}`)}
          onPress={() => setDraft(createSectionDraft(section, system, createId(), t))}
        />
      }
    >
      <CatalogRowList
        rows={getRows()}
        header={
          <Column style={styles.header}>
            <SystemOverview system={system} summary={summary} />
            <Chips
              label={t('catalog.sections')}
              options={SECTIONS.map((value) => ({ value, label: t(`catalog.tabs.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            {SUPPLY_SECTIONS.some((kind) => kind === section) && (
              <Note text={t('catalog.sharedByAllSystems')} />
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            icon={SECTION_ICONS[section]}
            title={t(`catalog.emptyTitle.${section}`)}
            message={t(`catalog.emptyMessage.${section}`)}
          />
        }
      />
      {draft && <DraftSheet draft={draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
