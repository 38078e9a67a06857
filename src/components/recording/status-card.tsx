import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pause from 'lucide-react-native/icons/pause';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW, RADII, SIZES, SPACING, TONES } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordingStatus, type IdleReason } from '@/hooks/use-recording-status';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { NO_VALUE } from '@/i18n/formatters';

import { AccuracyBadge } from './accuracy-badge';

/** On a narrower screen, three large figures do not fit on one line. */
const MIN_LARGE_FIGURE_WIDTH = 360;

const IDLE_STYLES = {
  paused: { tone: 'warning', icon: Pause },
  searching: { tone: 'info', icon: SatelliteDish },
  weakSignal: { tone: 'error', icon: TriangleAlert },
  blocked: { tone: 'error', icon: TriangleAlert },
} as const;

/** The only part of the map screen that the clock's tick renders again. */
export function StatusCard({ findCount }: { findCount: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatElapsedTime, formatKilometers, formatNumber } = useFormatters();
  const status = useRecordingStatus();
  if (!status) return null;
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('common.actions.back')}
          onPress={goBack}
        />
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.name}>
          {status.name}
        </Text>
        <AccuracyBadge accuracyM={status.accuracyM} />
      </View>
      <View style={styles.figures}>
        <Figure label={t('recording.time')} value={formatElapsedTime(status.elapsedMs)} />
        <Figure label={t('recording.distance')} value={formatKilometers(status.distanceM)} />
        <Figure
          label={t('recording.finds')}
          value={findCount === undefined ? NO_VALUE : formatNumber(findCount)}
        />
      </View>
      {status.idleReason && <IdleStrip reason={status.idleReason} />}
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="label">{label}</Text>
      <Text variant={width / fontScale < MIN_LARGE_FIGURE_WIDTH ? 'figure' : 'figureLarge'}>
        {value}
      </Text>
    </View>
  );
}

function IdleStrip({ reason }: { reason: IdleReason }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { tone, icon } = IDLE_STYLES[reason];
  const { content, container } = TONES[tone];
  const message = t(`recording.idle.${reason}`);
  useAnnouncement(message);
  return (
    <View style={[styles.strip, { backgroundColor: colors[container] }]}>
      <Icon icon={icon} color={content} size={SIZES.smallIcon} />
      <Text variant="captionStrong" color={content} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADII.sheet, backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingRight: SPACING.md,
  },
  name: { flex: 1, marginRight: SPACING.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  message: { flex: 1 },
}));
