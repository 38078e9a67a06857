import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-confirm';
import { useFormatters } from './use-formatters';
import { useRuntime } from './use-runtime';

/** Returns a function that asks whether to end the open transect, `alone` or to start another. */
export function useEndConfirmation(purpose: 'alone' | 'beforeStart'): () => Promise<boolean> {
  const { t } = useTranslation();
  const { openTransect$, interruptionMs$ } = useRuntime().stores.recording;
  const { formatDuration } = useFormatters();
  const requestConfirmation = useConfirm();

  return () => {
    const interruptionMs = interruptionMs$.peek();
    const paragraphs = [
      t(`recording.endConfirmation.${purpose}.message`),
      interruptionMs > 0 &&
        t('recording.endConfirmation.interruption', { duration: formatDuration(interruptionMs) }),
    ];
    return requestConfirmation({
      title: t('recording.endConfirmation.title', { name: openTransect$.peek()?.name }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t(`recording.endConfirmation.${purpose}.confirm`),
      isDestructive: true,
    });
  };
}
