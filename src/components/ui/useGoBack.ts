import { router, type Href } from 'expo-router';

/** Returns a function that goes back, or opens `fallbackHref` when a link left no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
