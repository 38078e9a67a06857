import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { ConfirmContext, type Confirmation } from '@/hooks/use-confirm';

import { Button } from './button';
import { Dialog } from './dialog';
import { OverlayHost } from './overlay';
import { OverlayTitle } from './overlay-title';
import { Text } from './text';

interface ConfirmRequest extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
  isVisible: boolean;
}

/** Provides `useConfirm` and the overlay host to one screen, and to the sheets on it. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  // A request that is replaced or unmounted without an answer counts as declined.
  useEffect(() => () => request?.resolve(false), [request]);

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    return new Promise((resolve) => setRequest({ ...confirmation, resolve, isVisible: true }));
  }

  function answerRequest(answered: ConfirmRequest, isConfirmed: boolean): void {
    setRequest({ ...answered, isVisible: false });
    answered.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <OverlayHost>
        {children}
        {request && (
          <ConfirmDialog
            request={request}
            onAnswer={(isConfirmed) => answerRequest(request, isConfirmed)}
          />
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

interface ConfirmDialogProps {
  request: ConfirmRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ request, onAnswer }: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { isVisible, title, message, confirmLabel, cancelLabel, isDestructive } = request;
  return (
    <Dialog isVisible={isVisible} label={title} onClose={() => onAnswer(false)}>
      <View style={styles.texts}>
        <OverlayTitle>{title}</OverlayTitle>
        {message ? (
          <Text variant="subhead" color="onSurfaceVariant">
            {message}
          </Text>
        ) : null}
      </View>
      <View style={styles.buttons}>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.actions.cancel')}
          onPress={() => onAnswer(false)}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.sm, padding: SPACING.sm },
  buttons: { gap: SPACING.sm },
});
