import { useRef, useState } from 'react';

import { useToast } from './uiContext';

export type PressHandler = () => unknown;

/**
 * Wraps a press handler. While its promise is pending, further presses are ignored; a rejection is
 * shown in a toast.
 */
export function useAsyncPress(onPress: PressHandler | undefined): {
  isPending: boolean;
  handlePress: () => void;
} {
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);
  // State lags by one render, which is long enough for the second press of a double tap.
  const isPendingRef = useRef(false);

  async function runHandler(): Promise<void> {
    if (isPendingRef.current) return;
    try {
      const result = onPress?.();
      if (!(result instanceof Promise)) return;
      isPendingRef.current = true;
      setIsPending(true);
      await result;
    } catch (error) {
      toast.showError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress: () => void runHandler() };
}
