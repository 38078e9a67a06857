import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatBox } from '@/components/ui/stat-box';
import { TwoColumnGrid } from '@/components/ui/two-column-grid';
import type { RecordCounts } from '@/database/backup-queries';
import { useFormatters } from '@/hooks/use-formatters';

export const COUNTED_TABLES = ['transects', 'finds', 'photos'] as const;

interface RecordCountBoxesProps {
  counts: RecordCounts;
  /** A further `StatBox`. */
  children?: ReactNode;
}

export function RecordCountBoxes({ counts, children }: RecordCountBoxesProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <TwoColumnGrid>
      {COUNTED_TABLES.map((table) => (
        <StatBox
          key={table}
          label={t(`backup.tables.${table}`)}
          value={formatNumber(counts[table], 0)}
        />
      ))}
      {children}
    </TwoColumnGrid>
  );
}
