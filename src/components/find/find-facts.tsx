import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SurveyMap } from '@/components/map/survey-map';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { StatBox } from '@/components/ui/stat-box';
import { Text } from '@/components/ui/text';
import { TwoColumnGrid } from '@/components/ui/two-column-grid';
import { ValueCard } from '@/components/ui/value-card';
import { SPACING } from '@/constants/theme';
import { FIND_ENUM_NAMES, type Find } from '@/domain/find';
import { getMgrsSquare } from '@/domain/mgrs';
import { UNKNOWN_SPECIES_ID } from '@/domain/taxon';
import type { Transect } from '@/domain/transect';
import { useFormatters } from '@/hooks/use-formatters';
import { getEnumLabel } from '@/i18n/enum-labels';
import { NO_VALUE } from '@/i18n/formatters';

const MAP_HEIGHT = 160;

export function FindStatBoxes({ find }: { find: Find }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatMeters, formatAccuracy } = useFormatters();
  const { abundance, altitudeM, accuracyM } = find;
  return (
    <TwoColumnGrid>
      <StatBox
        label={t('fields.label.abundance')}
        value={formatNumber(abundance)}
        caption={t('find.detail.individuals', { count: abundance })}
      />
      <StatBox
        label={t('fields.label.mgrsSquare')}
        value={getMgrsSquare(find) ?? NO_VALUE}
        caption={t('find.detail.squareSize')}
      />
      <StatBox
        label={t('find.detail.altitude')}
        value={altitudeM === null ? NO_VALUE : formatMeters(altitudeM)}
        caption={t(altitudeM === null ? 'find.detail.notRecorded' : 'find.detail.aboveSeaLevel')}
      />
      <StatBox
        label={t('fields.label.accuracyM')}
        value={accuracyM === null ? NO_VALUE : formatAccuracy(accuracyM)}
        caption={t(accuracyM === null ? 'find.detail.notRecorded' : 'find.detail.gpsAccuracy')}
      />
    </TwoColumnGrid>
  );
}

/** The find's choices, in the same positions as in the form. */
export function FindFieldCard({ find }: { find: Find }): ReactNode {
  const { t } = useTranslation();
  const fields = FIND_ENUM_NAMES.map((name) => ({
    label: t(`fields.label.${name}`),
    value: getEnumLabel(t, name, find[name]),
  }));
  const identification = {
    label: t('fields.label.identification'),
    value: t(`fields.identification.${find.identification}`),
  };
  const hasSpecies = find.speciesId !== UNKNOWN_SPECIES_ID;
  return <ValueCard entries={hasSpecies ? [...fields, identification] : fields} />;
}

/** The map, the coordinates and the link to the transect. */
export function FindLocation({
  find,
  transect,
}: {
  find: Find;
  transect: Transect | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  return (
    <RowGroup>
      <View style={styles.map}>
        <SurveyMap finds={[find]} />
      </View>
      <Text selectable variant="figureMedium" style={styles.coordinates}>
        {formatCoordinates(find)}
      </Text>
      {transect ? (
        <Row
          hasChevron
          role="link"
          icon={Route}
          iconColor="green"
          title={transect.name}
          subtitle={t('fields.label.transect')}
          onPress={() => router.navigate(`/transect/${transect.id}`)}
        />
      ) : (
        <Row
          icon={MapPin}
          title={t('fields.incidentalFind')}
          subtitle={t('find.detail.incidental')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  coordinates: { padding: SPACING.lg },
});
