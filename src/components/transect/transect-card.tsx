import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { FontScaleLimit, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { TransectSummary } from '@/database/transect-summaries';
import { useFormatters } from '@/hooks/use-formatters';
import { useLiveTransect } from '@/hooks/use-live-transect';
import { createStylesHook, useTheme } from '@/hooks/use-theme';

import { RoutePicture } from './route-picture';
import { PICTURE_HEIGHT } from './route-picture-layout';
import { getStatusLabelKey } from './status-label';

export function TransectCard({ summary }: { summary: TransectSummary }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatKilometers } = useFormatters();
  const styles = useStyles();
  const live = useLiveTransect(summary.id);
  const { id, name, status, source, startedAt, distanceM } = live?.transect ?? summary;
  const route = live?.route ?? summary.routePreview;

  const isOpen = status !== 'finished';
  const length = formatKilometers(distanceM, distanceM < 1000 ? 2 : 1);
  const findCount = t('common.counts.finds', { count: summary.findCount });

  return (
    <Touchable onPress={() => router.navigate(`/transect/${id}`)} style={styles.card}>
      <LinearGradient
        colors={[colors.pictureStart, colors.pictureEnd]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.texts}>
        <Text variant="heading" color="onPicture" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="figureSmall" color="onPictureVariant">
          {`${length} · ${findCount}`}
        </Text>
      </View>
      {route.length > 0 || summary.findCount > 0 ? (
        <RoutePicture route={route} speciesPositions={summary.speciesPositions} />
      ) : (
        <View style={styles.noTrace}>
          <Icon icon={RouteOff} color="onPictureVariant" />
          <Text variant="caption" color="onPictureVariant">
            {t('transect.noTrace')}
          </Text>
        </View>
      )}
      <View style={styles.topRow}>
        <FontScaleLimit>
          <Text variant="captionStrong" color="onPicture" style={styles.date}>
            {formatDate(startedAt)}
          </Text>
          <View style={[styles.badge, isOpen && styles.openBadge]}>
            <Text variant="captionStrong" color={isOpen ? 'onAccent' : 'onPicture'}>
              {t(getStatusLabelKey({ status, source }))}
            </Text>
          </View>
        </FontScaleLimit>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    // The name is drawn at the bottom, but a screen reader reads it first.
    flexDirection: 'column-reverse',
    marginBottom: SPACING.md,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.pictureStart,
  },
  noTrace: {
    minHeight: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xxl,
  },
  topRow: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.lg,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  date: { flex: 1 },
  badge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.pictureBadge,
  },
  openBadge: { backgroundColor: colors.accent },
  texts: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
