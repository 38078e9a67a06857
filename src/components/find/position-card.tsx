import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccuracyBadge } from '@/components/recording/accuracy-badge';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { hasLowAccuracy, type DraftPosition, type FindDraft } from '@/domain/find-draft';
import type { PositionSearch } from '@/hooks/use-draft-position';
import { useFormatters } from '@/hooks/use-formatters';

interface PositionCardProps {
  draft: FindDraft;
  search: PositionSearch;
}

/** The read-only position and time of the form, with their warnings. */
export function PositionCard({ draft, search }: PositionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCoordinates, formatDateTime, formatMeters } = useFormatters();
  const { position, observedAt } = draft;
  const isSearching = search.status === 'searching' || search.status === 'noFix';
  return (
    <>
      <Card variant="tonal" style={styles.card}>
        <View style={styles.header}>
          <Text role="heading" variant="label">
            {t('find.position.title')}
          </Text>
          {isSearching && !search.accessProblem && <AccuracyBadge accuracyM={null} />}
          {!isSearching && position && <PositionBadge position={position} />}
        </View>
        {position && observedAt ? (
          <>
            <Text variant="figureMedium">{formatCoordinates(position)}</Text>
            <Text variant="subhead" color="onSurfaceVariant">
              {formatDateTime(observedAt)}
              {position.altitudeM !== null && ` · ${formatMeters(position.altitudeM)}`}
            </Text>
            <Button
              variant="quiet"
              icon={isSearching ? X : RefreshCw}
              label={t(isSearching ? 'find.position.cancelRefresh' : 'find.position.refresh')}
              onPress={isSearching ? search.cancelRefresh : search.refresh}
              style={styles.button}
            />
          </>
        ) : (
          <Text variant="subhead" color="onSurfaceVariant">
            {t(search.accessProblem ? 'find.position.noAccess' : 'find.position.searching')}
          </Text>
        )}
      </Card>
      {search.status === 'unchanged' && <Notice message={t('find.position.unchanged')} />}
      {search.status === 'noFix' && !search.accessProblem && (
        <Notice
          tone="warning"
          title={t('find.position.noFixTitle')}
          message={t('find.position.noFix')}
        />
      )}
      {position && hasLowAccuracy(position) && <LowAccuracyNotice position={position} />}
    </>
  );
}

function PositionBadge({ position }: { position: DraftPosition }): ReactNode {
  const { t } = useTranslation();
  // The accuracy of an old fix says nothing about where the user is now.
  if (position.lastKnownAgeMs !== null) {
    return <Badge tone="warning" icon={Clock} label={t('find.position.lastKnownBadge')} />;
  }
  return position.accuracyM !== null && <AccuracyBadge accuracyM={position.accuracyM} />;
}

function LowAccuracyNotice({ position }: { position: DraftPosition }): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatMeters } = useFormatters();
  const { lastKnownAgeMs, accuracyM } = position;
  const message =
    lastKnownAgeMs === null
      ? t('find.position.inaccurate', { accuracy: formatMeters(Math.ceil(accuracyM ?? 0)) })
      : t('find.position.lastKnown', { age: formatAge(lastKnownAgeMs) });
  return <Notice tone="warning" title={t('find.position.lowAccuracy')} message={message} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  header: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  button: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
