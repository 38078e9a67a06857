import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Text variant="subheadStrong" color={isSelected ? 'onAccent' : 'onSurface'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps one line that scrolls to the screen's edges, in place of wrapping. */
  isScrollable?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={isScrollable ? styles.line : styles.wrapped}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
}));
