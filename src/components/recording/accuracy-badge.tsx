import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { getAccuracyLevel } from '@/domain/fix';
import { useFormatters } from '@/hooks/use-formatters';

const LEVEL_STYLES = {
  good: { tone: 'success', icon: LocateFixed },
  fair: { tone: 'warning', icon: LocateFixed },
  weak: { tone: 'error', icon: TriangleAlert },
} as const;

/** `accuracyM` is null while there is no fix. */
export function AccuracyBadge({ accuracyM }: { accuracyM: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatters();
  if (accuracyM === null) {
    return <Badge tone="error" icon={LocateOff} label={t('recording.accuracy.searching')} />;
  }
  const level = getAccuracyLevel(accuracyM);
  const accuracy = formatAccuracy(accuracyM);
  return (
    <Badge
      {...LEVEL_STYLES[level]}
      isFigure
      label={accuracy}
      aria-label={t(`recording.accuracy.${level}`, { accuracy })}
    />
  );
}
