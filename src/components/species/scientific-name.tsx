import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import type { ColorName, TextVariant } from '@/constants/theme';
import { getScientificName, type Taxon } from '@/domain/taxon';

const QUALIFIER_PATTERN = /\b((?:cf|kl|sp)\.)/;

interface ScientificNameProps {
  taxon: Taxon;
  variant?: TextVariant;
  color?: ColorName;
}

/** The name in italics with its qualifiers upright. Renders nothing for an unknown species. */
export function ScientificName({
  taxon,
  variant = 'caption',
  color = 'onSurfaceVariant',
}: ScientificNameProps): ReactNode {
  const name = getScientificName(taxon);
  if (name === null) return null;
  return (
    <Text variant={variant} color={color} style={styles.italic}>
      {name.split(QUALIFIER_PATTERN).map((part) =>
        QUALIFIER_PATTERN.test(part) ? (
          <NativeText key={part} style={styles.upright}>
            {part}
          </NativeText>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  italic: { fontStyle: 'italic' },
  upright: { fontStyle: 'normal' },
});
