import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../hooks/useFormatMoney';
import { useProjectContents } from '../../hooks/useProjectContents';
import { formatTimestamp } from '../../services/documents';
import { ListRow, RowGroup, Section } from '../ui';

/** A project's exported quotes, newest first. */
export function RevisionList({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const revisions = [...useProjectContents(projectId).quoteRevisions].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  if (revisions.length === 0) return null;

  return (
    <Section title={t('quote.revisions.title')}>
      <RowGroup>
        {revisions.map(({ id, number, createdAt, content }) => (
          <ListRow
            key={id}
            icon={FileText}
            title={number}
            subtitle={formatTimestamp(createdAt)}
            value={formatAmount(content.total)}
            hasChevron
            onPress={() => router.navigate(`/projects/${projectId}/quotes/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
