import { observe } from '@legendapp/state';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Route } from '@/domain/route';
import type { Transect } from '@/domain/transect';

import { useRuntime } from './use-runtime';

interface LiveTransect {
  transect: Transect;
  route: Route;
}

/**
 * Returns the current length and route of `transectId` if it is the open transect, since fixes do
 * not reload queries. A covered screen keeps its last value, so that a fix does not render it.
 */
export function useLiveTransect(transectId: string): LiveTransect | null {
  const { openTransect$, liveRoute$ } = useRuntime().stores.recording;
  const isFocused = useIsFocused();
  const [live, setLive] = useState<LiveTransect | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    return observe(() => {
      const transect = openTransect$.get();
      setLive(transect?.id === transectId ? { transect, route: liveRoute$.get().route } : null);
    });
  }, [isFocused, liveRoute$, openTransect$, transectId]);

  return live?.transect.id === transectId ? live : null;
}
