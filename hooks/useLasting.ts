import { useEffect, useState } from 'react';

/** True once something has been so for this many milliseconds, and false as soon as it is not. */
export function useLasting(isSo: boolean, length: number): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    if (!isSo) return undefined;
    const timer = setTimeout(() => setLasted(true), length);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [isSo, length]);
  return isSo && hasLasted;
}
