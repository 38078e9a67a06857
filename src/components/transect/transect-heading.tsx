import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { MS_PER_HOUR, toEpochMs } from '@/domain/timestamp';
import type { Transect } from '@/domain/transect';
import { useFormatters } from '@/hooks/use-formatters';
import type { Formatters } from '@/i18n/formatters';

import { getStatusLabelKey } from './status-label';

/** A survey that ends within this time shows only the end's time of day, even past midnight. */
const MAX_UNDATED_SPAN_MS = 18 * MS_PER_HOUR;
const MAX_LARGE_NAME_LENGTH = 40;

function formatPeriod({ startedAt, endedAt }: Transect, formatters: Formatters): string {
  const { formatDate, formatTime, formatDateTime } = formatters;
  const start = `${formatDate(startedAt)} · ${formatTime(startedAt)}`;
  if (endedAt === null) return start;
  return toEpochMs(endedAt) - toEpochMs(startedAt) <= MAX_UNDATED_SPAN_MS
    ? `${start}–${formatTime(endedAt)}`
    : `${formatDateTime(startedAt)} – ${formatDateTime(endedAt)}`;
}

export function TransectHeading({ transect }: { transect: Transect }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { name, observer } = transect;
  return (
    <View style={styles.heading}>
      <Text role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}>
        {name}
      </Text>
      <View>
        <Text variant="subhead" color="onSurfaceVariant">
          {`${formatPeriod(transect, formatters)} · ${t(getStatusLabelKey(transect))}`}
        </Text>
        {observer !== null && (
          <Text variant="subhead" color="onSurfaceVariant" numberOfLines={3}>
            {`${t('fields.label.observer')}: ${observer}`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
