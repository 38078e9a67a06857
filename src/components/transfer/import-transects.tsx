import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Transect } from '@/domain/transect';
import { useFormatters } from '@/hooks/use-formatters';

import { ImportSection } from './import-section';

export function ImportTransects({ transects }: { transects: readonly Transect[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatKilometers } = useFormatters();
  return (
    <ImportSection
      title={t('import.preview.newTransects')}
      items={transects}
      renderRow={({ id, name, startedAt, observer, distanceM }) => (
        <Row
          key={id}
          accessible
          icon={Route}
          iconColor="green"
          title={name}
          subtitle={[formatDate(startedAt), observer].filter(Boolean).join(' · ')}
          trailing={<Text variant="figureSmall">{formatKilometers(distanceM)}</Text>}
        />
      )}
    />
  );
}
