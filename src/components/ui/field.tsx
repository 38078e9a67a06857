import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from '@/hooks/use-announcement';

/** The validation message under a field. Renders nothing without `message`. */
export function FieldError({ message }: { message?: string }): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.message}>
      <Icon icon={CircleAlert} color="error" size={SIZES.smallIcon} />
      <Text variant="captionStrong" color="error" style={styles.messageText}>
        {message}
      </Text>
    </View>
  );
}

export const useFieldStyles = createStylesHook((colors) => ({
  box: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.link },
  invalidBox: { borderColor: colors.error },
  // The box shows focus, so the input needs no outline of its own.
  input: { padding: 0, color: colors.onSurface, outlineStyle: 'solid', outlineWidth: 0 },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  messageText: { flex: 1 },
}));
