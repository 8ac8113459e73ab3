import FileInput from 'lucide-react-native/icons/file-input';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatFileProblem } from '../../hooks/useFormatFileProblem';
import { usePickSystemFile } from '../../hooks/useLibrary';
import { SystemFileError, type FileProblem } from '../../services/library/fileProblems';
import type { ImportPreview } from '../../services/library/systemFile';
import { EmptyState, Screen } from '../ui';
import { ImportForm } from './ImportForm';

export function FileImportScreen(): ReactElement {
  const { t } = useTranslation();
  const pickSystemFile = usePickSystemFile();
  const formatProblem = useFormatFileProblem();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [problem, setProblem] = useState<FileProblem | null>(null);

  async function chooseFile(): Promise<void> {
    try {
      setPreview(await pickSystemFile());
    } catch (error) {
      if (!(error instanceof SystemFileError)) throw error;
      setProblem(error.problem);
    }
  }

  if (preview) return <ImportForm preview={preview} />;
  return (
    <Screen title={t('library.importFile')} backHref="/library">
      {problem ? (
        <EmptyState
          icon={FileX}
          title={t('library.file.refusedTitle')}
          message={`${formatProblem(problem)}\n${t('library.file.nothingImported')}`}
          action={{ label: t('library.file.chooseAnother'), onPress: chooseFile }}
        />
      ) : (
        <EmptyState
          icon={FileInput}
          title={t('library.file.title')}
          message={t('library.file.message')}
          action={{ label: t('library.file.choose'), onPress: chooseFile }}
        />
      )}
    </Screen>
  );
}
