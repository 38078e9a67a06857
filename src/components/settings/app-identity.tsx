import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';

const APP_ICON = require('../../../assets/images/icon.png');
const APP_ICON_SIZE = 96;

export function AppIdentity(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services.system;
  return (
    <View style={styles.container}>
      <Image source={APP_ICON} accessibilityLabel="" style={styles.icon} />
      <Text variant="title">{t('common.appName')}</Text>
      <Text variant="subhead" color="onSurfaceVariant" align="center">
        {t('settings.about.tagline')}
      </Text>
      <Text variant="figureSmall" color="onSurfaceVariant">
        {t('settings.about.version', { version: appVersion })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  icon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    marginBottom: SPACING.sm,
    borderRadius: RADII.sheet,
  },
});
