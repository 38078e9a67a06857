import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { TwoColumnGrid } from '@/components/ui/two-column-grid';
import type { RecordCounts } from '@/database/backup-queries';
import { useFormatters } from '@/hooks/use-formatters';
import type { PreparedRestore } from '@/operations/backup/prepare-restore';

import { COUNTED_TABLES } from './record-count-boxes';

/** The backup beside the data that it will replace. */
export function RestoreComparison({ restore }: { restore: PreparedRestore }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { manifest, currentCounts, missingPhotoCount, missingVolumeNumbers } = restore;
  const restoredCounts = { ...manifest.counts, photos: manifest.counts.photos - missingPhotoCount };
  const missingPhotosCause =
    missingVolumeNumbers.length > 0
      ? t('backup.restore.missingVolumes', {
          numbers: missingVolumeNumbers.join(', '),
          volumeCount: manifest.volumeCount,
        })
      : t('backup.restore.damagedPhotos');
  return (
    <>
      <RowGroup>
        <Row
          icon={Archive}
          iconColor="green"
          title={t('backup.restore.backupDate')}
          subtitle={formatDateTime(manifest.createdAt)}
        />
      </RowGroup>
      <TwoColumnGrid>
        <CountsCard title={t('backup.onThisPhone')} counts={currentCounts} variant="tonal" />
        <CountsCard
          title={t('backup.restore.inBackup')}
          counts={restoredCounts}
          variant="outlined"
        />
      </TwoColumnGrid>
      {missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          title={t('backup.restore.missingPhotos', { count: missingPhotoCount })}
          message={missingPhotosCause}
        />
      )}
      <Notice message={t('backup.restore.replaceWarning')} />
    </>
  );
}

interface CountsCardProps {
  title: string;
  counts: RecordCounts;
  variant: 'outlined' | 'tonal';
}

function CountsCard({ title, counts, variant }: CountsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card accessible variant={variant} style={styles.card}>
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      {COUNTED_TABLES.map((table) => (
        <View key={table}>
          <Text variant="figure">{formatNumber(counts[table], 0)}</Text>
          <Text variant="caption">{t(`backup.tables.${table}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

// The title takes the spare height, so that figures line up when only one title wraps.
const styles = StyleSheet.create({ card: { flexGrow: 1 }, title: { flexGrow: 1 } });
