import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SpeciesIcon } from '@/components/species/species-icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LARGE_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import type { Find } from '@/domain/find';
import { listTallies, type Tally } from '@/domain/tally';
import { useLocalName } from '@/hooks/use-local-name';
import { useTally } from '@/hooks/use-tally';
import { createStylesHook } from '@/hooks/use-theme';

/** From this screen height in dp, the map can spare a second row of chips. */
const MIN_TWO_ROW_HEIGHT = 700;
const ICON_SIZE = 32;
/** Holds three digits, so that a growing total does not move the next chip. */
const TOTAL_WIDTH = 28;
const DEAD_ANIMAL_DATA_TYPES: readonly Find['dataType'][] = ['roadkill', 'remains'];

/** One chip per combination found on the transect. A tap on it counts one more individual. */
export function TallyChips({ finds }: { finds: readonly Find[] }): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const countIndividual = useTally();
  const tallies = listTallies(finds);
  if (tallies.length === 0) return null;

  const rowCount = height / fontScale >= MIN_TWO_ROW_HEIGHT ? 2 : 1;
  const columns = Array.from({ length: Math.ceil(tallies.length / rowCount) }, (_, index) =>
    tallies.slice(index * rowCount, (index + 1) * rowCount),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.columns}
    >
      {columns.map((column, index) => (
        <View key={index} style={rowCount === 1 ? styles.singleRow : styles.column}>
          {column.map((tally) => (
            <TallyChip key={tally.key} tally={tally} onPress={countIndividual} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

interface TallyChipProps {
  tally: Tally;
  onPress: (template: Find) => void;
}

function TallyChip({ tally: { lastFind, individualCount }, onPress }: TallyChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const totalWidth = TOTAL_WIDTH * Math.min(fontScale, LARGE_FONT_SCALE);
  const { speciesId, identification, stage, dataType } = lastFind;
  const name = useLocalName()(speciesId);
  const details = [
    t(`fields.dataType.${dataType}`),
    stage !== 'unknown' && t(`fields.stage.${stage}`),
    identification !== 'certain' && t(`fields.identification.${identification}`),
  ].filter(Boolean);
  const isDead = DEAD_ANIMAL_DATA_TYPES.includes(dataType);
  return (
    <Touchable
      accessibilityHint={t('recording.tally.hint')}
      onPress={() => onPress(lastFind)}
      style={[styles.chip, isDead && styles.deadChip, { maxWidth: width - 2 * SPACING.lg }]}
    >
      <SpeciesIcon speciesId={speciesId} size={ICON_SIZE} />
      <View style={styles.texts}>
        <Text variant="subheadStrong">{name}</Text>
        <Text variant={isDead ? 'captionStrong' : 'caption'} color={isDead ? 'error' : undefined}>
          {details.join(' · ')}
        </Text>
      </View>
      <Text variant="figureMedium" align="right" style={{ minWidth: totalWidth }}>
        {individualCount}
      </Text>
      <View style={styles.increment}>
        <Text variant="figureMedium" color="link">
          +1
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  columns: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  column: { gap: SPACING.sm },
  singleRow: { flexDirection: 'row' },
  chip: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  deadChip: { borderColor: colors.error, borderStyle: 'dashed' },
  texts: { flexGrow: 1, flexShrink: 1 },
  increment: {
    minWidth: SIZES.rowIcon,
    minHeight: SIZES.rowIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
