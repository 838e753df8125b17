import { useEffect, useState } from 'react';

/** True once `waiting` has been true for that long, so that a short wait flashes nothing. */
export function useHasLasted(waiting: boolean, ms: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setHasLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [waiting, ms]);
  return hasLasted;
}
