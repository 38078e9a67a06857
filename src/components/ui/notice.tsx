import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, TONES, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Notice({
  message,
  tone = 'info',
  title,
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { content, container } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }]}>
      <Icon icon={icon ?? TONE_ICONS[tone]} color={content} />
      <View style={styles.body}>
        <View accessible role={isError ? 'alert' : undefined}>
          {title ? (
            <Text variant="subheadStrong" color={content}>
              {title}
            </Text>
          ) : null}
          <Text variant="subhead">{message}</Text>
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="subheadStrong" color="link">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            variant="plain"
            icon={X}
            color={content}
            label={t('common.actions.close')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

/** Shows the user's message for `error`. Renders nothing without one. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  body: { flex: 1 },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginBottom: -SPACING.md },
  dismissButton: { margin: -SPACING.md },
});
