import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { CountCategory } from '@/domain/statistics';
import { listVisitRates, type Visit } from '@/domain/visit-comparison';
import { useFormatters } from '@/hooks/use-formatters';
import { createStylesHook } from '@/hooks/use-theme';

import { CountBar } from './count-bar';
import { formatRate } from './format-rate';

export interface VisitComparisonProps {
  /** Oldest first. */
  visits: readonly Visit[];
  /** The transect on screen. */
  currentId: string;
  category: CountCategory;
}

/** A bar for each visit's rate. A tap on another visit opens it. */
export function VisitTrend({ visits, currentId, category }: VisitComparisonProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useStyles();
  const { unit, rates } = listVisitRates(visits, category);
  const maxRate = Math.max(...rates.map((rate) => rate ?? 0));
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" style={styles.title}>
        {`${t(`transect.category.${category}`)} ${t(`transect.results.${unit}`)}`}
      </Text>
      {visits.map(({ transect: { id, startedAt } }, index) => {
        const rate = rates[index] ?? null;
        const content = (
          <>
            <View style={styles.texts}>
              <Text variant={id === currentId ? 'subheadStrong' : 'subhead'} style={styles.date}>
                {formatters.formatDate(startedAt)}
                {id === currentId && (
                  <Text variant="caption">{` · ${t('transect.visits.thisVisit')}`}</Text>
                )}
              </Text>
              <Text variant="figureMedium">{formatRate(rate, formatters)}</Text>
            </View>
            <CountBar value={rate ?? 0} maxValue={maxRate} category={category} />
          </>
        );
        return id === currentId ? (
          <View key={id} accessible style={[styles.visit, styles.currentVisit]}>
            {content}
          </View>
        ) : (
          <Touchable key={id} onPress={() => router.push(`/transect/${id}`)} style={styles.visit}>
            {content}
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, padding: SPACING.sm },
  title: { padding: SPACING.sm },
  visit: {
    minHeight: SIZES.touchTarget,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.field,
  },
  currentVisit: { paddingBottom: SPACING.md, backgroundColor: colors.background },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  date: { flex: 1 },
}));
