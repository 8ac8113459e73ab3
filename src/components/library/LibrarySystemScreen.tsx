import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibraryPreview } from '../../hooks/useLibrary';
import { QueryState } from '../sync/QueryState';
import { Screen } from '../ui';
import { ImportForm } from './ImportForm';

export function LibrarySystemScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemKey } = useLocalSearchParams<{ systemKey: string }>();
  const query = useLibraryPreview(systemKey);
  if (query.data) return <ImportForm preview={query.data} />;
  return (
    <Screen title={t('library.title')} backHref="/library">
      <QueryState query={query} />
    </Screen>
  );
}
