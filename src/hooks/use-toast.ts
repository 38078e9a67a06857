import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';

export interface Toast {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

/** The space that a screen's controls take from its bottom safe area and its right edge, in dp. */
export interface ToastOffset {
  bottom: number;
  right: number;
}

export const SetToastContext = createContext<Dispatch<SetStateAction<Toast | null>>>(() => {
  throw new Error('A toast was set outside ToastProvider');
});

export const SetToastOffsetContext = createContext<(offset: ToastOffset) => void>(() => {
  throw new Error('useToastOffset was called outside ScreenHost');
});

/** Returns a function that shows a toast in place of the current one. It survives navigation. */
export function useToast(): (toast: Toast) => void {
  return use(SetToastContext);
}

/** Keeps toasts on this screen clear of its controls. */
export function useToastOffset(bottom: number, right = 0): void {
  const setOffset = use(SetToastOffsetContext);
  useEffect(() => setOffset({ bottom, right }), [setOffset, bottom, right]);
}
