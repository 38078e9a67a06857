import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from './card';
import { Text } from './text';

/** The longest value that fits half of a 320 dp screen at the full figure size. */
const MAX_LARGE_VALUE_LENGTH = 9;

interface StatBoxProps {
  label: string;
  value: string | number;
  caption?: string;
}

export function StatBox({ label, value, caption }: StatBoxProps): ReactNode {
  const isLong = String(value).length > MAX_LARGE_VALUE_LENGTH;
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
