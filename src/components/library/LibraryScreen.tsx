import { router, useLocalSearchParams } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibrarySystems } from '../../hooks/useLibrary';
import { QueryState } from '../sync/QueryState';
import { ListRow, Note, RowGroup, Screen, Section } from '../ui';
import { LibrarySystemCard } from './LibrarySystemCard';

const GROUPS = [
  { key: 'ready', isTemplate: false },
  { key: 'templates', isTemplate: true },
] as const;

/** With `projectId`, an import returns to that project's model picker. */
export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ projectId?: string }>();
  const query = useLibrarySystems();
  const systems = query.data;
  if (!systems) {
    return (
      <Screen title={t('library.title')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <Screen title={t('library.title')} onRefresh={() => query.refetch()}>
      {GROUPS.map(({ key, isTemplate }) => (
        <Section key={key} title={t(`library.${key}.title`)}>
          <Note text={t(`library.${key}.message`)} />
          {systems
            .filter((system) => system.isTemplate === isTemplate)
            .map((system) => (
              <LibrarySystemCard
                key={system.key}
                system={system}
                onPress={() => router.navigate({ pathname: `/library/${system.key}`, params })}
              />
            ))}
        </Section>
      ))}
      <RowGroup>
        <ListRow
          icon={FileInput}
          title={t('library.importFile')}
          subtitle={t('library.importFileDescription')}
          hasChevron
          onPress={() => router.navigate({ pathname: '/library/import', params })}
        />
      </RowGroup>
    </Screen>
  );
}
