import { useCallback, useMemo } from 'react';
import type { z } from 'zod';

import { useAppSelector, useWorkspace } from './StoreProvider';

/**
 * A JSON value that this device keeps for the signed-in user, such as a form draft. It is there at
 * the first render, and null when it is missing or does not match `schema`. Setting null removes it.
 */
export function useStoredValue<T>(
  key: string,
  schema: z.ZodType<T>,
): [value: T | null, setValue: (value: T | null) => void] {
  const { storeValue } = useWorkspace();
  const storedValue = useAppSelector((state) => state.values[key]);
  const value = useMemo(() => schema.safeParse(storedValue).data ?? null, [schema, storedValue]);
  const setValue = useCallback(
    // The user was never told that this value is saved, so a failed write has nothing to retract.
    (newValue: T | null) => void storeValue(key, newValue).catch(() => undefined),
    [key, storeValue],
  );
  return [value, setValue];
}
