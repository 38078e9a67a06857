import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const CONTROL_HEIGHT = 68;
const SIDE_BUTTON_WIDTH = 62;

interface RecordingControlsProps {
  isPaused: boolean;
  onTogglePause: () => void;
  onAddFind: () => void;
  onEnd: () => void;
}

export function RecordingControls({
  isPaused,
  onTogglePause,
  onAddFind,
  onEnd,
}: RecordingControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <SideButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'recording.resume' : 'recording.pause')}
        color={isPaused ? 'surface' : 'onSurface'}
        background={isPaused ? 'success' : 'surfaceVariant'}
        onPress={onTogglePause}
      />
      <Button
        icon={Plus}
        label={t('recording.addFind')}
        onPress={onAddFind}
        style={styles.addButton}
      />
      <SideButton
        icon={Square}
        label={t('recording.end')}
        color="error"
        background="surfaceVariant"
        onPress={onEnd}
      />
    </View>
  );
}

interface SideButtonProps {
  icon: LucideIcon;
  label: string;
  color: ColorName;
  background: ColorName;
  onPress: () => void;
}

function SideButton({ icon, label, color, background, onPress }: SideButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.side, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  addButton: { flex: 1, paddingHorizontal: SPACING.xs },
  side: {
    minWidth: SIDE_BUTTON_WIDTH,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.card,
  },
});
