import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button } from './button';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  count?: number | string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, count, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, action ? styles.withAction : styles.withoutAction]}>
      <Text role="heading" variant="label" style={styles.text}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="figureSmall" color="onSurfaceVariant">
          {count}
        </Text>
      )}
      {action && <Button variant="quiet" style={styles.text} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  withAction: { marginBottom: -SPACING.sm },
  withoutAction: { paddingTop: SPACING.md },
  text: { flexShrink: 1 },
});
