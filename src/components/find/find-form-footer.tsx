import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { hasLowAccuracy } from '@/domain/find-draft';
import type { FindFormState } from '@/hooks/use-find-form';

const SAVE_STATUSES = {
  addingPhotos: { color: 'onSurfaceVariant', isBlocking: true },
  searching: { color: 'onSurfaceVariant', isBlocking: true },
  noPosition: { color: 'warning', isBlocking: true },
  invalid: { color: 'error', isBlocking: false },
  lowAccuracy: { color: 'warning', isBlocking: false },
} satisfies Record<string, { color: ColorName; isBlocking: boolean }>;

function getSaveStatus(form: FindFormState): keyof typeof SAVE_STATUSES | null {
  const { position } = form.draft;
  if (form.photoControls.batch?.isRunning) return 'addingPhotos';
  if (form.search.status === 'searching' && !form.search.accessProblem) return 'searching';
  if (!position) return 'noPosition';
  if (form.hasInvalidFields) return 'invalid';
  return hasLowAccuracy(position) ? 'lowAccuracy' : null;
}

/** Save, under a line that says what stands in its way, since the cause may be scrolled away. */
export function FindFormFooter({ form }: { form: FindFormState }): ReactNode {
  const { t } = useTranslation();
  const status = getSaveStatus(form);
  return (
    <>
      <ErrorNotice error={form.save.error} />
      {status && (
        <Text
          role="status"
          variant="captionStrong"
          align="center"
          color={SAVE_STATUSES[status].color}
        >
          {t(`find.saveStatus.${status}`)}
        </Text>
      )}
      <Button
        label={t('common.actions.save')}
        isBusy={form.save.isPending}
        disabled={status !== null && SAVE_STATUSES[status].isBlocking}
        onPress={form.save.run}
      />
    </>
  );
}
