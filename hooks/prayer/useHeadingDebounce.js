import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 400;

/** Returns the latest compass-derived `value` that lasted DEBOUNCE_MS, or undefined until one has. */
export function useHeadingDebounce(value) {
  const [debouncedValue, setDebouncedValue] = useState();

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
