import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

export function useKeys(onKey: (key: string) => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const hear = ({
      key,
      repeat,
      ctrlKey,
      metaKey,
      altKey,
    }: KeyboardEvent): void => {
      if (!repeat && !ctrlKey && !metaKey && !altKey) onKey(key.toLowerCase());
    };
    document.addEventListener('keydown', hear);
    return () => document.removeEventListener('keydown', hear);
  }, [isFocused, onKey]);
}
