import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SurveyMap } from '@/components/map/survey-map';
import { Hero, HERO_FADE_HEIGHT } from '@/components/ui/hero';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import type { TransectReview } from '@/operations/review/load-transect-review';

const MAP_HEIGHT = 300;
const NO_TRACE_HEIGHT = 190;

/** The static map. A tap opens the recording map of an open transect, or else the full map. */
export function TransectHero({
  transect,
  routePreview,
  finds,
}: Pick<TransectReview, 'transect' | 'routePreview' | 'finds'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  if (routePreview.length === 0 && finds.length === 0) {
    return (
      <Hero height={NO_TRACE_HEIGHT}>
        <View style={[styles.noTrace, { paddingTop: insets.top }]}>
          <Icon icon={RouteOff} color="onSurfaceVariant" />
          <Text variant="caption">{t('transect.noTrace')}</Text>
        </View>
      </Hero>
    );
  }
  return (
    <Hero height={MAP_HEIGHT}>
      <SurveyMap
        route={routePreview}
        finds={finds}
        padding={{ top: insets.top + SIZES.touchTarget, bottom: HERO_FADE_HEIGHT - SPACING.xl }}
      />
      <Touchable
        aria-label={t('transect.actions.enlargeMap')}
        onPress={() =>
          router.navigate(transect.status === 'finished' ? `/transect/${transect.id}/map` : '/map')
        }
        style={StyleSheet.absoluteFill}
      />
    </Hero>
  );
}

const useStyles = createStylesHook((colors) => ({
  noTrace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.mapBackground,
  },
}));
