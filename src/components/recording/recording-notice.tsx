import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordingProblems } from '@/hooks/use-recording-problems';
import { useRuntime } from '@/hooks/use-runtime';
import { createStylesHook } from '@/hooks/use-theme';
import { resolveInterruption } from '@/operations/recording/interruptions';
import { enterForeground } from '@/operations/recording/sync-recording';

import { LocationAccessNotice } from './location-access-notice';

/** The most urgent thing that the recorder needs from the user, so that the map stays visible. */
export function RecordingNotice(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { locationProblem, writeErrorCode, hasLocationTaskFailed } = useRecordingProblems();
  const interruptionMs = useValue(runtime.stores.recording.interruptionMs$);
  const retry = useAction(() => enterForeground(runtime));
  const retryAction = { label: t('common.actions.retry'), onPress: retry.run };

  if (locationProblem) return <LocationAccessNotice problem={locationProblem} />;
  if (writeErrorCode) {
    const cause = writeErrorCode === 'common.storageFull' ? 'storageFull' : 'other';
    return (
      <Notice
        tone="error"
        title={t('recording.writeFailure.title')}
        message={t(`recording.writeFailure.${cause}`)}
        action={retryAction}
      />
    );
  }
  if (hasLocationTaskFailed) {
    return <Notice tone="error" message={t('recording.locationTaskFailed')} action={retryAction} />;
  }
  return interruptionMs > 0 && <InterruptionCard durationMs={interruptionMs} />;
}

function InterruptionCard({ durationMs }: { durationMs: number }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const resolve = useAction((answer: 'pause' | 'effort') => resolveInterruption(runtime, answer));
  const title = t('recording.interruption.title', { duration: formatDuration(durationMs) });
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="subheadStrong" color="warning">
          {title}
        </Text>
        <Text variant="subhead">{t('recording.interruption.message')}</Text>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('recording.interruption.pause')}
          onPress={() => resolve.run('pause')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('recording.interruption.effort')}
          onPress={() => resolve.run('effort')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, borderWidth: 0, backgroundColor: colors.warningContainer },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm, backgroundColor: colors.surface },
}));
