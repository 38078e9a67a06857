import type { BottomTabBarProps } from 'expo-router/js-tabs';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import { useToastOffset } from '@/hooks/use-toast';

const TAB_HEIGHT = 68;
const MAX_LABEL_FONT_SCALE = 1.2;

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.transects', icon: Route },
  { routeName: 'finds', labelKey: 'common.tabs.finds', icon: MapPin },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;
  const hasFloatingButton = selectedRouteName !== 'settings';
  useToastOffset(TAB_HEIGHT + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.md));
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={icon} color={isSelected ? 'onTabIndicator' : 'onSurfaceVariant'} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'link' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              numberOfLines={1}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, height: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 64,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedPill: { backgroundColor: colors.tabIndicator },
}));
