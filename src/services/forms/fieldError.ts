import type { ParseKeys, TFunction } from 'i18next';

type ErrorValues = Record<string, string | number>;

/** Encodes a translation key and its values as the string that zod and react-hook-form carry. */
export function createFieldError(key: ParseKeys, values: ErrorValues = {}): string {
  return JSON.stringify([key, values]);
}

/** Translates a `createFieldError` message. Any other message is taken as already translated. */
export function translateFieldError(
  message: string,
  t: TFunction,
  formatNumber: (value: number) => string,
): string {
  if (!message.startsWith('["')) return message;
  const [key, values] = JSON.parse(message) as [string, ErrorValues];
  const formattedEntries = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'number' ? formatNumber(value) : value,
  ]);
  return t(key, { defaultValue: key, replace: Object.fromEntries(formattedEntries) });
}
