import type { LucideIcon } from 'lucide-react-native';
import Egg from 'lucide-react-native/icons/egg';
import Layers from 'lucide-react-native/icons/layers';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Skull from 'lucide-react-native/icons/skull';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScientificName } from '@/components/species/scientific-name';
import { SpeciesIcon } from '@/components/species/species-icon';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RoundIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import {
  calculateRatePerKm,
  calculateRatePerPersonHour,
  getTaxonKey,
  type CountCategory,
  type Effort,
  type SurveyResults,
  type TaxonCounts,
} from '@/domain/statistics';
import { useFormatters } from '@/hooks/use-formatters';
import { useLocalName } from '@/hooks/use-local-name';
import { createStylesHook } from '@/hooks/use-theme';
import { NO_VALUE } from '@/i18n/formatters';

import { CATEGORY_COLORS, CountBar } from './count-bar';
import { formatRate } from './format-rate';

const COLLAPSED_BAR_COUNT = 8;

const CATEGORY_ICONS: Record<CountCategory, LucideIcon> = {
  live: HeartPulse,
  dead: Skull,
  eggOrLarva: Egg,
  exuvia: Layers,
};

interface ResultCardProps {
  category: CountCategory;
  results: SurveyResults;
  effort: Effort;
}

/** The count and rates of one category, with a bar for each of its species. */
export function ResultCard({ category, results, effort }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const taxa = results.taxa
    .filter(({ counts }) => counts[category] > 0)
    .sort((a, b) => b.counts[category] - a.counts[category]);
  const shownTaxa = isExpanded ? taxa : taxa.slice(0, COLLAPSED_BAR_COUNT);
  const maxCount = taxa[0]?.counts[category] ?? 0;
  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <RoundIcon
          icon={CATEGORY_ICONS[category]}
          color={CATEGORY_COLORS[category]}
          size={SPACING.xxl}
        />
        <Text role="heading" variant="bodyStrong" style={styles.fill}>
          {t(`transect.category.${category}`)}
        </Text>
      </View>
      <ResultFigures individualCount={results.counts[category]} effort={effort} />
      <View style={styles.divider} />
      {shownTaxa.map((taxon) => (
        <SpeciesBar
          key={getTaxonKey(taxon)}
          taxon={taxon}
          category={category}
          maxCount={maxCount}
        />
      ))}
      {shownTaxa.length < taxa.length && (
        <Button
          variant="quiet"
          label={t('transect.results.showAll', { total: taxa.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

export function ResultFigures({
  individualCount,
  effort,
}: {
  individualCount: number;
  effort: Effort;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useStyles();
  const figures = {
    total: formatters.formatNumber(individualCount),
    perKm: formatRate(calculateRatePerKm(individualCount, effort).value, formatters),
    perPersonHour: formatRate(
      calculateRatePerPersonHour(individualCount, effort).value,
      formatters,
    ),
  };
  return (
    <View style={styles.figures}>
      {(['total', 'perKm', 'perPersonHour'] as const).map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${figures[name] === NO_VALUE ? t('transect.noValue') : figures[name]} ${t(`transect.results.${name}`)}`}
          style={styles.figure}
        >
          <Text variant="figure">{figures[name]}</Text>
          <Text variant="caption">{t(`transect.results.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

interface SpeciesBarProps {
  taxon: TaxonCounts;
  category: CountCategory;
  maxCount: number;
}

function SpeciesBar({ taxon, category, maxCount }: SpeciesBarProps): ReactNode {
  const getLocalName = useLocalName();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <View accessible style={styles.title}>
      <SpeciesIcon speciesId={taxon.speciesId} size={SPACING.xxl} />
      <View style={styles.species}>
        <View style={styles.speciesTexts}>
          <View style={styles.fill}>
            <Text variant="subheadStrong">{getLocalName(taxon.speciesId)}</Text>
            <ScientificName taxon={taxon} />
          </View>
          <Text variant="figureMedium">{formatNumber(taxon.counts[category])}</Text>
        </View>
        <CountBar value={taxon.counts[category]} maxValue={maxCount} category={category} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md },
  fill: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
  figure: { flexGrow: 1 },
  divider: { height: 1, backgroundColor: colors.outline },
  species: { flex: 1, gap: SPACING.xs },
  speciesTexts: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
}));
