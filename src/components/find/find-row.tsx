import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScientificName } from '@/components/species/scientific-name';
import { SpeciesIcon } from '@/components/species/species-icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { RADII, SIZES } from '@/constants/theme';
import type { FindSummary } from '@/database/find-summaries';
import { getCountCategory } from '@/domain/statistics';
import { useFormatters } from '@/hooks/use-formatters';
import { useLocalName } from '@/hooks/use-local-name';

import { PhotoImage } from './photo-image';

interface FindRowProps {
  find: Omit<FindSummary, 'firstPhotoId'> & { firstPhotoId?: string | null };
  /** Where the find was made, in a list that spans transects. */
  origin?: string;
  /** By default, the row opens Find detail. */
  onPress?: () => void;
}

export function FindRow({ find, origin, onPress }: FindRowProps): ReactNode {
  const getLocalName = useLocalName();
  const { formatTime, formatNumber } = useFormatters();
  return (
    <Row
      title={getLocalName(find.speciesId)}
      onPress={onPress ?? (() => router.navigate(`/find/${find.id}`))}
      leading={<FindThumbnail find={find} />}
      subtitle={
        <>
          <ScientificName taxon={find} />
          <FindDescription find={find} origin={origin} />
        </>
      }
      trailing={
        <View style={styles.figures}>
          <Text variant="figureMedium">{`×${formatNumber(find.abundance)}`}</Text>
          <Text variant="caption">{formatTime(find.observedAt)}</Text>
        </View>
      }
    />
  );
}

function FindThumbnail({ find: { firstPhotoId, speciesId } }: FindRowProps): ReactNode {
  if (!firstPhotoId) return <SpeciesIcon speciesId={speciesId} size={SIZES.touchTarget} />;
  return <PhotoImage photoId={firstPhotoId} style={styles.thumbnail} />;
}

/** Puts first, and in bold, whatever makes a find differ from a live animal that was seen. */
function FindDescription({ find, origin }: FindRowProps): ReactNode {
  const { t } = useTranslation();
  const category = getCountCategory(find);
  const traits = [
    find.dataType !== 'observation' && t(`fields.dataType.${find.dataType}`),
    find.stage !== 'unknown' && t(`fields.stage.${find.stage}`),
  ]
    .filter(Boolean)
    .join(' · ');
  if (!traits && !origin) return null;
  return (
    <Text variant="caption" numberOfLines={2}>
      <Text
        variant={category === 'live' ? 'caption' : 'captionStrong'}
        color={category === 'dead' ? 'error' : undefined}
      >
        {traits}
      </Text>
      {traits && origin ? ' · ' : ''}
      {origin}
    </Text>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.field },
  figures: { alignItems: 'flex-end' },
});
