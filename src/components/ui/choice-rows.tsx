import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Row, type RowProps } from './row';

const INDICATOR_SIZE = 26;

type ChoiceRowProps = Omit<RowProps, 'trailing' | 'hasChevron' | 'onPress'>;

interface ToggleRowProps extends ChoiceRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that a wet thumb need not hit the track. */
export function SwitchRow({ value, onChange, ...props }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={value ? styles.checkedThumb : styles.thumb} />
        </View>
      }
    />
  );
}

export function CheckboxRow({ value, onChange, ...props }: ToggleRowProps): ReactNode {
  return (
    <Row
      {...props}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Icon
          icon={value ? SquareCheck : Square}
          color={value ? 'link' : 'onSurfaceVariant'}
          size={INDICATOR_SIZE}
        />
      }
    />
  );
}

interface RadioRowProps extends ChoiceRowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps): ReactNode {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'link' : 'onSurfaceVariant'}
          size={INDICATOR_SIZE}
        />
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.onSurfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: { borderColor: colors.switchTrack, backgroundColor: colors.switchTrack },
  thumb: {
    width: 18,
    height: 18,
    marginLeft: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.onSurfaceVariant,
  },
  checkedThumb: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignSelf: 'flex-end',
    marginRight: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchThumb,
  },
}));
