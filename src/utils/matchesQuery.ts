import { normalizeSearchText } from './normalizeSearchText';

/** Whether `text` contains every word of `query`, ignoring case and diacritics. */
export function matchesQuery(text: string, query: string): boolean {
  if (query === '') return true;
  const searchText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => searchText.includes(word));
}
