import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { StatBox } from '@/components/ui/stat-box';
import { Text } from '@/components/ui/text';
import { TwoColumnGrid } from '@/components/ui/two-column-grid';
import type { ImportCounts, ImportReport } from '@/domain/import-report';
import { useFormatters } from '@/hooks/use-formatters';

export function AddedCounts({ title, counts }: { title: string; counts: ImportCounts }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <SectionHeader title={title} />
      <TwoColumnGrid>
        <StatBox label={t('import.counts.transects')} value={formatNumber(counts.transectCount)} />
        <StatBox label={t('import.counts.finds')} value={formatNumber(counts.findCount)} />
        <StatBox label={t('import.counts.photos')} value={formatNumber(counts.photoCount)} />
        <StatBox
          label={t('import.counts.unknownSpecies')}
          value={formatNumber(counts.unknownSpeciesCount)}
        />
      </TwoColumnGrid>
    </>
  );
}

interface LeftOutCountsProps {
  report: ImportReport;
  skippedCount: number;
}

export function LeftOutCounts({ report, skippedCount }: LeftOutCountsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const invalidCount = report.problems.filter(({ kind }) => kind === 'invalidValue').length;
  const notObservedCount = report.problems.filter(({ kind }) => kind === 'notObserved').length;
  const rows = (
    [
      { name: 'duplicates', count: report.duplicateCount, icon: CopyCheck, color: 'green' },
      { name: 'invalid', count: invalidCount, icon: CircleAlert, color: 'rose' },
      { name: 'notObserved', count: notObservedCount, icon: EyeOff, color: 'yellow' },
      { name: 'absentPhotos', count: report.absentPhotoCount, icon: ImageOff, color: 'brown' },
      { name: 'skipped', count: skippedCount, icon: Shapes, color: 'grey' },
    ] as const
  ).filter(({ count }) => count > 0);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('import.leftOut.title')} />
      <RowGroup>
        {rows.map(({ name, count, icon, color }) => (
          <Row
            key={name}
            accessible
            icon={icon}
            iconColor={color}
            title={t(`import.leftOut.${name}`)}
            subtitle={t(`import.leftOut.${name}Detail`)}
            trailing={<Text variant="figureMedium">{formatNumber(count)}</Text>}
          />
        ))}
      </RowGroup>
    </>
  );
}
