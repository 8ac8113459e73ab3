import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : 'unknown';
}

/** Returns a function that translates an `ApiError` or a `Failure` by its code. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => t([`errors.${getErrorCode(error)}` as ParseKeys, 'errors.unknown']),
    [t],
  );
}
