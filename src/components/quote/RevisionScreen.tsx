import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type DocumentFile, useDocumentFile } from '../../hooks/useDocumentFile';
import { useFormatAmount } from '../../hooks/useFormatMoney';
import { useLanguage } from '../../hooks/useLanguage';
import type { QuoteRevision } from '../../services/api/records';
import { formatTimestamp, listQuoteTotalRows } from '../../services/documents';
import { joinDetails } from '../../utils';
import { ExportProgress } from '../export/ExportProgress';
import { FileSheet } from '../export/FileSheet';
import { ProjectGate } from '../projects/ProjectGate';
import {
  AmountRow,
  Banner,
  GroupedRow,
  List,
  NotFoundState,
  RowGroup,
  Screen,
  spacing,
} from '../ui';
import { LineSummary } from './LineSummary';
import { TotalFooter } from './TotalFooter';

function SavedQuote({ revision }: { revision: QuoteRevision }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatAmount = useFormatAmount();
  const { step, loadQuote, createFile } = useDocumentFile();
  const [documentFile, setDocumentFile] = useState<DocumentFile | null>(null);
  const { content } = revision;

  async function createQuoteFile(): Promise<void> {
    const quote = await loadQuote(revision);
    setDocumentFile(await createFile({ kind: 'quote', quote }, revision.language));
  }

  return (
    <Screen
      title={`${t('quote.title')} ${revision.number}`}
      subtitle={joinDetails([content.projectName, formatTimestamp(revision.createdAt)])}
      body="fixed"
      footer={
        <>
          {step && <ExportProgress step={step} />}
          <TotalFooter
            total={content.total}
            action={{ label: t('exporting.shareAgain'), onPress: createQuoteFile }}
          />
        </>
      }
    >
      <List
        data={content.lines}
        ListHeaderComponent={
          <Banner icon={Lock} message={t('quote.revisions.note')} style={styles.header} />
        }
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={content.lines.length}>
            <LineSummary {...item} />
          </GroupedRow>
        )}
        ListFooterComponent={
          <RowGroup style={styles.footer}>
            {listQuoteTotalRows(content, { t, language }).map(({ label, amount }, rowIndex) => (
              <AmountRow key={rowIndex} label={label} value={formatAmount(amount)} />
            ))}
          </RowGroup>
        }
      />
      {documentFile && (
        <FileSheet {...documentFile} kind="quote" onClose={() => setDocumentFile(null)} />
      )}
    </Screen>
  );
}

/** An exported quote, shown and shared again from its stored copy alone. */
export function RevisionScreen(): ReactElement {
  const { t } = useTranslation();
  const { revisionId } = useLocalSearchParams<{ revisionId: string }>();
  return (
    <ProjectGate title={t('quote.title')}>
      {(_project, { quoteRevisions }) => {
        const revision = quoteRevisions.find(({ id }) => id === revisionId);
        if (revision) return <SavedQuote revision={revision} />;
        return (
          <Screen title={t('quote.title')}>
            <NotFoundState />
          </Screen>
        );
      }}
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
