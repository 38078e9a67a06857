import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { useScreenScroll } from '@/hooks/use-screen-scroll';

/** The padded, evenly spaced body of a screen or a sheet. */
export function ContentScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const scrollProps = useFocusedInputScroll(useScreenScroll());
  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
