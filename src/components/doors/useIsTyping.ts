import { useEffect, useState } from 'react';

const TYPING_TIMEOUT_MS = 700;

/** True shortly after `text` changes. "1", "14" and "140" are not errors on the way to "1400". */
export function useIsTyping(text: string): boolean {
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text !== settledText;
}
