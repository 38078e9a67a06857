import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, type RowProps } from '@/components/ui/row';
import { SPACING } from '@/constants/theme';
import type { Taxon } from '@/domain/taxon';
import { useLocalName } from '@/hooks/use-local-name';

import { ScientificName } from './scientific-name';
import { SpeciesIcon } from './species-icon';
import { VenomousBadge } from './venomous-badge';

/** A taxon's icon, both of its names and its venomous mark. */
export function SpeciesRow({
  taxon,
  ...rowProps
}: { taxon: Taxon } & Omit<RowProps, 'title'>): ReactNode {
  const getLocalName = useLocalName();
  return (
    <Row
      leading={<SpeciesIcon speciesId={taxon.speciesId} />}
      title={getLocalName(taxon.speciesId)}
      subtitle={
        <View style={styles.subtitle}>
          <ScientificName taxon={taxon} />
          <VenomousBadge speciesId={taxon.speciesId} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
