import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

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

/** Returns a function that asks whether to discard a form's changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
