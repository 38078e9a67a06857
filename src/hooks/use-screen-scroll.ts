import { createContext, use } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

export const ScreenScrollContext = createContext<ScrollHandler | undefined>(undefined);

/** Returns the `onScroll` with which a screen's body drives its header. Undefined in a sheet. */
export function useScreenScroll(): ScrollHandler | undefined {
  return use(ScreenScrollContext);
}
