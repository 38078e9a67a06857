import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScientificName } from '@/components/species/scientific-name';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { calculateRatePerKm, calculateRatePerPersonHour, getTaxonKey } from '@/domain/statistics';
import { getScientificName, type Taxon } from '@/domain/taxon';
import { getVisitCount, listComparedTaxa, type Visit } from '@/domain/visit-comparison';
import { useFormatters } from '@/hooks/use-formatters';
import { useLocalName } from '@/hooks/use-local-name';
import { createStylesHook } from '@/hooks/use-theme';
import { useVisitColumns, type VisitColumns } from '@/hooks/use-visit-columns';
import { NO_VALUE } from '@/i18n/formatters';

import { formatRate } from './format-rate';
import type { VisitComparisonProps } from './visit-trend';

/** Individuals by species and visit, above each visit's totals. */
export function VisitTable({ visits, currentId, category }: VisitComparisonProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getLocalName = useLocalName();
  const styles = useStyles();
  const columns = useVisitColumns(visits, currentId);

  const formatCount = (count: number | null): string =>
    count === null ? NO_VALUE : formatters.formatNumber(count);
  const totalFormatters = {
    perKm: ({ transect, results }: Visit) =>
      formatRate(calculateRatePerKm(results.counts[category], transect).value, formatters),
    perPersonHour: ({ transect, results }: Visit) =>
      formatRate(calculateRatePerPersonHour(results.counts[category], transect).value, formatters),
    speciesCount: ({ results }: Visit) => formatCount(results.speciesCount),
  };

  return (
    <Card style={styles.card}>
      <TableHeader columns={columns} currentId={currentId} />
      {listComparedTaxa(visits, category).map((taxon) => (
        <TableRow
          key={getTaxonKey(taxon)}
          columns={columns}
          name={getLocalName(taxon.speciesId)}
          taxon={taxon}
          formatCell={(visit) => formatCount(getVisitCount(visit, taxon, category))}
        />
      ))}
      {(['perKm', 'perPersonHour', 'speciesCount'] as const).map((name) => (
        <TableRow
          key={name}
          columns={columns}
          name={t(`transect.visits.${name}`)}
          formatCell={totalFormatters[name]}
        />
      ))}
    </Card>
  );
}

function TableHeader({
  columns,
  currentId,
}: {
  columns: VisitColumns;
  currentId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {columns.canShowEarlier || columns.canShowLater ? (
        <View style={styles.pager}>
          <IconButton
            variant="tonal"
            icon={ChevronLeft}
            label={t('transect.visits.earlier')}
            disabled={!columns.canShowEarlier}
            onPress={columns.showEarlier}
          />
          <IconButton
            variant="tonal"
            icon={ChevronRight}
            label={t('transect.visits.later')}
            disabled={!columns.canShowLater}
            onPress={columns.showLater}
          />
        </View>
      ) : (
        <Text role="heading" variant="label" style={styles.name}>
          {t('transect.visits.bySpecies')}
        </Text>
      )}
      {columns.shownVisits.map(({ transect: { id, startedAt } }) => (
        <Text
          key={id}
          variant={id === currentId ? 'captionStrong' : 'caption'}
          align="right"
          style={{ width: columns.columnWidth }}
        >
          {formatDate(startedAt)}
        </Text>
      ))}
    </View>
  );
}

interface TableRowProps {
  columns: VisitColumns;
  name: string;
  /** Absent on a row of totals. */
  taxon?: Taxon;
  formatCell: (visit: Visit) => string;
}

function TableRow({ columns, name, taxon, formatCell }: TableRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const cells = columns.shownVisits.map((visit) => ({
    ...visit.transect,
    text: formatCell(visit),
  }));
  const spokenCells = cells.map(
    ({ startedAt, text }) =>
      `${formatDate(startedAt)}: ${text === NO_VALUE ? t('transect.noValue') : text}`,
  );
  const spokenLabel = [name, taxon && getScientificName(taxon), ...spokenCells]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={spokenLabel}
      style={[styles.row, !taxon && styles.totalRow]}
    >
      <View style={styles.name}>
        <Text variant="captionStrong">{name}</Text>
        {taxon && <ScientificName taxon={taxon} />}
      </View>
      {cells.map(({ id, text }) => (
        <Text
          key={id}
          variant="figureSmall"
          align="right"
          style={{ minWidth: columns.columnWidth }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pager: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  totalRow: { backgroundColor: colors.background },
  name: { flex: 1 },
}));
