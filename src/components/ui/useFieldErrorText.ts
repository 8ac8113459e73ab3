import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { translateFieldError } from '../../services/forms';
import { formatInteger, formatPlainDecimal } from '../../utils';

/** Lengths stay below this and are written without separators, as on a cut sheet. */
const MIN_GROUPED_NUMBER = 100_000;

/** Returns a function that translates the message of a field's error. */
export function useFieldErrorText(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  function formatNumber(value: number): string {
    return Math.abs(value) < MIN_GROUPED_NUMBER
      ? formatPlainDecimal(value, language)
      : formatInteger(value, language);
  }
  return (message) => message && translateFieldError(message, t, formatNumber);
}
