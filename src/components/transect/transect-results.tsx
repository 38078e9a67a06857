import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileDown from 'lucide-react-native/icons/file-down';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { RoundIcon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import {
  calculateRatePerKm,
  calculateRatePerPersonHour,
  listPresentCategories,
  MIN_RATE_DISTANCE_M,
  MIN_RATE_DURATION_MS,
  type Effort,
} from '@/domain/statistics';
import type { Transect } from '@/domain/transect';
import type { Visit } from '@/domain/visit-comparison';
import { useFormatters } from '@/hooks/use-formatters';

import { ResultCard, ResultFigures } from './result-card';

const NO_FINDS_ICONS = { surveyed: ClipboardCheck, open: Search, imported: FileDown };

type NoFindsKind = keyof typeof NO_FINDS_ICONS;

/** An imported line may be a plain track on which nobody searched, so it claims no zero count. */
function getNoFindsKind({ status, source, isCompleteList }: Transect): NoFindsKind {
  if (status !== 'finished') return 'open';
  return source === 'imported' && !isCompleteList ? 'imported' : 'surveyed';
}

export function TransectResults({
  transect,
  results,
  effort,
}: Visit & { effort: Effort }): ReactNode {
  const { t } = useTranslation();
  const categories = listPresentCategories(results.counts);
  const noFindsKind = categories.length === 0 ? getNoFindsKind(transect) : null;
  return (
    <>
      <SectionHeader
        title={t(
          transect.status === 'finished' ? 'transect.results.title' : 'transect.results.titleOpen',
        )}
      />
      {categories.map((category) => (
        <ResultCard key={category} category={category} results={results} effort={effort} />
      ))}
      {noFindsKind && <NoFindsCard kind={noFindsKind} effort={effort} />}
      {(noFindsKind === null || noFindsKind === 'surveyed') && <MissingRateNote effort={effort} />}
    </>
  );
}

function NoFindsCard({ kind, effort }: { kind: NoFindsKind; effort: Effort }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <RoundIcon icon={NO_FINDS_ICONS[kind]} color={kind === 'surveyed' ? 'green' : 'brown'} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t(`transect.results.noFinds.${kind}.title`)}</Text>
          <Text variant="subhead" color="onSurfaceVariant">
            {t(`transect.results.noFinds.${kind}.message`)}
          </Text>
        </View>
      </View>
      {kind === 'surveyed' && <ResultFigures individualCount={0} effort={effort} />}
    </Card>
  );
}

/** Says why a rate is a dash. Whether a rate exists depends on the effort only. */
function MissingRateNote({ effort }: { effort: Effort }): ReactNode {
  const { t } = useTranslation();
  const { formatMeters, formatDuration } = useFormatters();
  const limits = {
    distance: formatMeters(MIN_RATE_DISTANCE_M),
    duration: formatDuration(MIN_RATE_DURATION_MS),
  };
  const sentences = [calculateRatePerKm(0, effort), calculateRatePerPersonHour(0, effort)].flatMap(
    (rate) => (rate.value === null ? [t(`transect.results.reason.${rate.reason}`, limits)] : []),
  );
  if (sentences.length === 0) return null;
  return (
    <Text variant="caption" style={styles.note}>
      {sentences.join(' ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1 },
  note: { paddingHorizontal: SPACING.xs },
});
