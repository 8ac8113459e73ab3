import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormulaError, FormulaErrorCode } from '../services/calculation/formula';
import { MAX_FORMULA_DEPTH, MAX_FORMULA_LENGTH } from '../services/limits';

const CODES_WITHOUT_POSITION: readonly FormulaErrorCode[] = ['empty', 'tooLong', 'tooLarge'];

/** Returns a function that formats a formula error, with its position counted from 1. */
export function useFormatFormulaError(): (error: FormulaError) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ code, text, position, sourceName }) => {
      const cause = t(`formula.errors.${code}`, {
        text,
        maxLength: MAX_FORMULA_LENGTH,
        maxDepth: MAX_FORMULA_DEPTH,
      });
      const message = CODES_WITHOUT_POSITION.includes(code)
        ? cause
        : t('formula.atPosition', { message: cause, position: position + 1 });
      return sourceName === null ? message : t('formula.inSource', { name: sourceName, message });
    },
    [t],
  );
}
