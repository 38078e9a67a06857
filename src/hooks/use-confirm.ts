import { createContext, use } from 'react';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation>(() => {
  throw new Error('A confirmation was requested outside ScreenHost');
});

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  return use(ConfirmContext);
}
