import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { MS_PER_SECOND } from '@/domain/timestamp';

import { useIsForeground } from './use-is-foreground';
import { useRuntime } from './use-runtime';

/** Returns the time in epoch milliseconds. It ticks only while the user can see the screen. */
export function useNow(intervalMs: number = MS_PER_SECOND): number {
  const { clock } = useRuntime().services;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [nowMs, setNowMs] = useState(() => clock.getEpochMs());

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    const updateTime = (): void => setNowMs(clock.getEpochMs());
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isFocused, isForeground]);

  return nowMs;
}
