import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING, TYPOGRAPHY } from '@/constants/theme';

import { Card } from './card';
import { Text } from './text';

/** The advance of one monospaced character at the full figure size. */
const CHARACTER_WIDTH = 0.6 * TYPOGRAPHY.figure.fontSize;
/** What the screen's margin, the gap and the box's padding take from half of the screen. */
const HORIZONTAL_SPACING = 2 * SPACING.xl;

interface StatBoxProps {
  label: string;
  value: string | number;
  caption?: string;
}

export function StatBox({ label, value, caption }: StatBoxProps): ReactNode {
  const { width } = useWindowDimensions();
  const isLong = String(value).length * CHARACTER_WIDTH > width / 2 - HORIZONTAL_SPACING;
  return (
    <Card accessible style={styles.box}>
      <Text variant="label">{label}</Text>
      <Text variant={isLong ? 'figureMedium' : 'figure'} style={isLong && styles.longValue}>
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, gap: 0, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
  longValue: { paddingVertical: 3 },
});
