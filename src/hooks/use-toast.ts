import { createContext, use, useEffect } from 'react';

export interface Toast {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast) => void;

export const ShowToastContext = createContext<ShowToast>(() => {
  throw new Error('A toast was shown outside ToastProvider');
});

export const SetToastOffsetContext = createContext<(offset: number) => void>(() => {
  throw new Error('useToastOffset was called outside ScreenHost');
});

/** Returns a function that shows a toast in place of the current one. It survives navigation. */
export function useToast(): ShowToast {
  return use(ShowToastContext);
}

/** Keeps toasts on this screen `offset` dp above the bottom safe area, clear of its controls. */
export function useToastOffset(offset: number): void {
  const setOffset = use(SetToastOffsetContext);
  useEffect(() => setOffset(offset), [setOffset, offset]);
}
