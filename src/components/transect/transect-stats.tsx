import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatBox } from '@/components/ui/stat-box';
import { TwoColumnGrid } from '@/components/ui/two-column-grid';
import { listPresentCategories, type Counts, type Effort } from '@/domain/statistics';
import { UNKNOWN_SPECIES_ID } from '@/domain/taxon';
import { MS_PER_MINUTE } from '@/domain/timestamp';
import { getPausedDurationMs } from '@/domain/transect';
import { useFormatters } from '@/hooks/use-formatters';
import { NO_VALUE } from '@/i18n/formatters';
import type { TransectReview } from '@/operations/review/load-transect-review';

export function TransectStats({
  review,
  effort,
}: {
  review: TransectReview;
  effort: Effort;
}): ReactNode {
  const { t } = useTranslation();
  const { formatKilometers, formatDuration, formatElapsedTime, formatNumber } = useFormatters();
  const { transect, results, segmentCount, finds } = review;
  const pausedDurationMs = getPausedDurationMs(transect) ?? 0;
  // Fixes do not reload the review, so only a finished transect's segment count is current.
  const hasSegmentCount = transect.status === 'finished' && segmentCount > 0;
  // The effort of a running recording is refreshed too rarely to show its seconds.
  const formatActiveTime = transect.status === 'active' ? formatDuration : formatElapsedTime;
  const speciesNotes = [
    transect.isCompleteList && t('transect.stats.completeList'),
    results.taxa.some(({ speciesId }) => speciesId === UNKNOWN_SPECIES_ID) &&
      t('transect.stats.unidentified'),
  ];
  const individualsCaption = useIndividualsCaption(results.counts);

  return (
    <TwoColumnGrid>
      <StatBox
        label={t('fields.label.distanceM')}
        value={formatKilometers(effort.distanceM)}
        caption={
          hasSegmentCount ? t('transect.stats.segments', { count: segmentCount }) : undefined
        }
      />
      {effort.activeDurationMs === null ? (
        <StatBox
          label={t('fields.label.activeDurationMs')}
          value={NO_VALUE}
          caption={t('transect.stats.noTimes')}
        />
      ) : (
        <StatBox
          label={t('fields.label.activeDurationMs')}
          value={formatActiveTime(effort.activeDurationMs)}
          caption={
            pausedDurationMs >= MS_PER_MINUTE
              ? t('transect.stats.paused', { duration: formatDuration(pausedDurationMs) })
              : undefined
          }
        />
      )}
      <StatBox
        label={t('transect.stats.finds')}
        value={formatNumber(finds.length)}
        caption={individualsCaption}
      />
      <StatBox
        label={t('transect.stats.species')}
        value={results.speciesCount}
        caption={speciesNotes.filter(Boolean).join('\n')}
      />
    </TwoColumnGrid>
  );
}

/** Returns "31 individuals", followed by their categories unless all of them are live. */
function useIndividualsCaption(counts: Counts): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const total = t('transect.stats.individuals', {
    count: counts.total,
    figure: formatNumber(counts.total),
  });
  if (counts.live === counts.total) return total;
  const parts = listPresentCategories(counts).map((category) =>
    t(`transect.categoryCount.${category}`, {
      count: counts[category],
      figure: formatNumber(counts[category]),
    }),
  );
  return [`${total}:`, ...parts].join('\n');
}
