import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { TwoColumnGrid } from './two-column-grid';

export interface ValueEntry {
  label: string;
  value: string | null;
  icon?: LucideIcon;
}

/** A record's read-only values, each under its label. */
export function ValueCard({ entries }: { entries: readonly ValueEntry[] }): ReactNode {
  return (
    <Card>
      <TwoColumnGrid>
        {entries.map(({ icon, label, value }) => (
          <View key={label} accessible style={styles.entry}>
            {icon && <Icon icon={icon} color="link" />}
            <View style={styles.texts}>
              <Text variant="caption">{label}</Text>
              <Text variant="subheadStrong">{value}</Text>
            </View>
          </View>
        ))}
      </TwoColumnGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
