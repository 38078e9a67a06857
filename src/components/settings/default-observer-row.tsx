import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { sanitizeOptionalText } from '@/domain/text';
import { useConfirmDiscard } from '@/hooks/use-confirm';
import { useSaveSettings } from '@/hooks/use-save-settings';
import { useSettings } from '@/hooks/use-settings';

export function DefaultObserverRow(): ReactNode {
  const { t } = useTranslation();
  const { defaultObserver } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const confirmDiscard = useConfirmDiscard();
  const saveSettings = useSaveSettings(() => setIsOpen(false));
  const enteredObserver = sanitizeOptionalText(text);

  function openSheet(): void {
    setText(defaultObserver ?? '');
    setIsOpen(true);
  }

  async function closeSheet(): Promise<void> {
    if (enteredObserver === defaultObserver || (await confirmDiscard())) setIsOpen(false);
  }

  function saveObserver(): void {
    saveSettings.run({ defaultObserver: enteredObserver });
  }

  return (
    <>
      <Row
        title={t('settings.defaultObserver.title')}
        subtitle={defaultObserver ?? t('common.notSet')}
        icon={UserRound}
        iconColor="brown"
        hasChevron
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={t('fields.label.observer')}
        onClose={() => void closeSheet()}
        footer={
          <Button
            label={t('common.actions.save')}
            isBusy={saveSettings.isPending}
            onPress={saveObserver}
          />
        }
      >
        <TextField
          label={t('settings.defaultObserver.title')}
          hint={t('settings.defaultObserver.hint')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveObserver}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Sheet>
    </>
  );
}
