import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentFile } from '../../hooks/useDocumentFile';
import { useExportReadiness } from '../../hooks/useExportReadiness';
import { useProjectExport } from '../../hooks/useProjectExport';
import type { Language, Project } from '../../services/api/records';
import { DOCUMENT_KINDS, type DocumentKind, hasQuote } from '../../services/documents';
import { LANGUAGES } from '../../services/i18n/i18n';
import { ProjectGate } from '../projects/ProjectGate';
import { NoDoorsScreen } from '../quote/NoDoorsScreen';
import { RevisionList } from '../quote/RevisionList';
import { Button, Screen, SegmentedControl, useAsyncPress } from '../ui';
import { DocumentPicker } from './DocumentPicker';
import { ExportNotices } from './ExportNotices';
import { ExportProgress, LabelledProgress } from './ExportProgress';
import { FileSheet } from './FileSheet';
import { OrderMessages } from './OrderMessages';
import { StalePricesSheet } from './StalePricesSheet';

function ProjectExport({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { document } = useLocalSearchParams<{ document?: string }>();
  const [kind, setKind] = useState<DocumentKind>(
    DOCUMENT_KINDS.find((item) => item === document) ?? 'full',
  );
  const [language, setLanguage] = useState<Language>('vi');
  const [isAskingAboutPrices, setIsAskingAboutPrices] = useState(false);
  const [result, setResult] = useState<(DocumentFile & { kind: DocumentKind }) | null>(null);
  const readiness = useExportReadiness(project, kind);
  const { step, exportDocument, shareOrderText } = useProjectExport(language);
  const ready = readiness.status === 'ready' ? readiness : null;

  const { isPending: isExporting, handlePress: createFile } = useAsyncPress(async () => {
    setIsAskingAboutPrices(false);
    if (ready) setResult({ kind, ...(await exportDocument(kind, ready.source)) });
  });

  function openRecalculate(): void {
    setIsAskingAboutPrices(false);
    router.navigate(`/projects/${project.id}/recalculate`);
  }

  const footer = (
    <>
      <ExportNotices projectId={project.id} readiness={readiness} onRecalculate={openRecalculate} />
      {readiness.status === 'planning' && (
        <LabelledProgress label={t('cutting.planning.title')} fraction={readiness.progress} />
      )}
      {step && <ExportProgress step={step} />}
      <Button
        icon={FileText}
        label={t('exporting.create')}
        disabled={!ready}
        isLoading={isExporting || readiness.status === 'checking'}
        onPress={ready?.stalePriceCount ? () => setIsAskingAboutPrices(true) : createFile}
      />
    </>
  );

  return (
    <Screen title={t('exporting.title')} subtitle={project.name} footer={footer}>
      <DocumentPicker value={kind} onChange={setKind} />
      {kind === 'orders' && ready && (
        <OrderMessages
          kinds={ready.orderKinds}
          onShare={(orderKind) => shareOrderText(orderKind, ready.source)}
        />
      )}
      <SegmentedControl
        showsLabel
        label={t('exporting.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      {hasQuote(kind) && <RevisionList projectId={project.id} />}
      {isAskingAboutPrices && ready && (
        <StalePricesSheet
          staleDoorCount={ready.stalePriceCount}
          onRecalculate={openRecalculate}
          onKeepPrices={createFile}
          onClose={() => setIsAskingAboutPrices(false)}
        />
      )}
      {result && (
        <FileSheet
          {...result}
          isRevisionSaved={hasQuote(result.kind)}
          onClose={() => setResult(null)}
        />
      )}
    </Screen>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('exporting.title');
  return (
    <ProjectGate title={title}>
      {(project, { doors }) =>
        doors.length === 0 ? (
          <NoDoorsScreen title={title} project={project} />
        ) : (
          <ProjectExport project={project} />
        )
      }
    </ProjectGate>
  );
}
