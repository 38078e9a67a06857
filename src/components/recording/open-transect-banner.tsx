import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING, TONES } from '@/constants/theme';
import { getActiveDurationMs, type Transect } from '@/domain/transect';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { useRecordingProblems } from '@/hooks/use-recording-problems';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

import { RecordingDot } from './recording-dot';

const STATE_TONES = { active: 'success', paused: 'warning', blocked: 'error' } as const;

/** Leads from home to the map. Renders nothing unless a transect is open. */
export function OpenTransectBanner(): ReactNode {
  const transect = useValue(useRuntime().stores.recording.openTransect$);
  return transect && <Banner transect={transect} />;
}

function Banner({ transect }: { transect: Transect }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatElapsedTime, formatKilometers } = useFormatters();
  const elapsedMs = getActiveDurationMs(transect, useNow()) ?? 0;
  const { isRecordingBlocked } = useRecordingProblems();
  const activeState = isRecordingBlocked ? 'blocked' : 'active';
  const state = transect.status === 'active' ? activeState : 'paused';
  const { content, container } = TONES[STATE_TONES[state]];
  const stateLabel = state === 'blocked' ? t('recording.blocked') : t(`fields.status.${state}`);

  return (
    <Touchable
      onPress={() => router.navigate('/map')}
      style={[styles.banner, { backgroundColor: colors[container] }]}
    >
      {state === 'active' ? (
        <RecordingDot />
      ) : (
        <Icon icon={state === 'paused' ? Pause : TriangleAlert} color={content} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('recording.returnToMap')}</Text>
        <Text variant="caption" color={content}>
          {`${stateLabel} · `}
          <Text variant="figureSmall" color={content}>
            {formatElapsedTime(elapsedMs)}
          </Text>
          {' · '}
          <Text variant="figureSmall" color={content}>
            {formatKilometers(transect.distanceM)}
          </Text>
        </Text>
      </View>
      <Icon icon={ChevronRight} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
});
