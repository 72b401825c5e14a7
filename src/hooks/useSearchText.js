import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

/** Returns `{ text, setText, q }`. `q` follows `text` once typing pauses. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [q, setQ] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, q };
}
