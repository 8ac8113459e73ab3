import { useTranslation } from 'react-i18next';

import type { FileProblem } from '../services/library/fileProblems';
import { MAX_REQUEST_BYTES } from '../services/limits';
import { useFormatFormulaError } from './useFormatFormulaError';

export function useFormatFileProblem(): (problem: FileProblem) => string {
  const { t } = useTranslation();
  const formatFormulaError = useFormatFormulaError();

  function formatCause(problem: FileProblem): string {
    switch (problem.code) {
      case 'tooLarge':
        return t('library.problems.tooLarge', { maxMegabytes: MAX_REQUEST_BYTES / 2 ** 20 });
      case 'notJson':
      case 'notSystemFile':
        return t(`library.problems.${problem.code}`);
      case 'unsupportedVersion':
        return t('library.problems.unsupportedVersion', { version: problem.version });
      case 'invalidField':
        return t('library.problems.invalidField', {
          path: problem.path,
          reason: t(`library.problems.reasons.${problem.reason}`),
        });
      case 'duplicateName':
        return t('library.problems.duplicateName', { name: problem.name });
      case 'formula':
        return t('library.problems.formula', {
          formulaName: problem.formulaName,
          cause: formatFormulaError(problem.error),
        });
    }
  }

  return (problem) => {
    const message = formatCause(problem);
    const recordName = 'recordName' in problem ? problem.recordName : null;
    return recordName ? t('library.problems.inRecord', { recordName, message }) : message;
  };
}
