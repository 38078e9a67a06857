import { useEffect, useState } from 'react';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

/** Returns whether to render an overlay: while `isVisible`, and during its exit transition. */
export function useExitDelay(isVisible: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  return isMounted;
}
