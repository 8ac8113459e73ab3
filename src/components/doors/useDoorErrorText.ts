import { useTranslation } from 'react-i18next';

import { useFormatFormulaError } from '../../hooks/useFormatFormulaError';
import type { DoorError } from '../../services/calculation/door';
import { MAX_DOOR_QUANTITY } from '../../services/limits';

/** Returns a function that formats a door's error, with the name of its field or part. */
export function useDoorErrorText(): (error: DoorError) => string {
  const { t } = useTranslation();
  const formatFormulaError = useFormatFormulaError();
  const formatNamedError = (name: string, message: string): string =>
    t('doors.form.fieldError', { name, message });

  return (error) => {
    switch (error.code) {
      case 'widthOutOfRange':
        return formatNamedError(t('doors.form.widthName'), t('doors.errors.range', error));
      case 'heightOutOfRange':
        return formatNamedError(t('doors.form.heightName'), t('doors.errors.range', error));
      case 'parameterOutOfRange':
        return formatNamedError(error.label || error.name, t('doors.errors.range', error));
      case 'quantityOutOfRange':
        return t('doors.errors.quantityOutOfRange', { maximum: MAX_DOOR_QUANTITY });
      case 'formula':
        return formatNamedError(
          error.partName ?? t('doors.errors.layout'),
          formatFormulaError(error.error),
        );
      case 'missingConstant':
        return t('doors.errors.missingConstant', { name: error.label || error.name });
      case 'invalidPart':
      case 'missingPartRecord':
        return t(`doors.errors.${error.code}`, { partName: error.partName });
      case 'unknownColor':
        return t('doors.errors.unknownColor', { color: error.color });
      default:
        return t(`doors.errors.${error.code}`);
    }
  };
}

/** Returns a function that formats a door's errors, as a bulleted list when there are several. */
export function useDoorErrorListText(): (errors: readonly DoorError[]) => string {
  const getErrorText = useDoorErrorText();
  return (errors) =>
    errors.map((error) => (errors.length > 1 ? '• ' : '') + getErrorText(error)).join('\n');
}
