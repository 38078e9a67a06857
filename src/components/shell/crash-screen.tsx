import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPanel } from '@/components/backup/backup-panel';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

import { ScreenHost } from './screen-host';

/** Replaces the navigator after a render error. The runtime, and so a recording, keeps running. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenHost>
      <Screen
        kind="bare"
        footer={
          <Button
            variant="secondary"
            label={t('common.actions.retry')}
            onPress={() => void retry()}
          />
        }
      >
        <EmptyState
          icon={TriangleAlert}
          iconColor="rose"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        />
        <BackupPanel />
        <Card variant="tonal">
          <Text variant="label">{t('common.crash.details')}</Text>
          <Text variant="figureSmall" color="onSurfaceVariant" numberOfLines={4} selectable>
            {String(error)}
          </Text>
        </Card>
      </Screen>
    </ScreenHost>
  );
}
