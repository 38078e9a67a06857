import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';

/** Lays stat boxes or fields out in equal pairs, or in one column when the text is large. */
export function TwoColumnGrid({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((cell) => (
          <View key={cell.key} style={[styles.cell, { flexBasis }]}>
            {cell}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1 },
});
