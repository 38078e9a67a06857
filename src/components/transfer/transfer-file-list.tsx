import FileIcon from 'lucide-react-native/icons/file';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useFormatters } from '@/hooks/use-formatters';
import type { GeneratedFile } from '@/operations/transfer/generated-files';

interface TransferFileListProps {
  files: readonly GeneratedFile[];
  onShare: (file: GeneratedFile) => void;
}

/** Generated files. The share sheet takes one file, so each of several has its own button. */
export function TransferFileList({ files, onShare }: TransferFileListProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const hasVolumes = files.length > 1;
  return (
    <>
      {hasVolumes && <Notice message={t('transfer.volumeNotice', { count: files.length })} />}
      <RowGroup>
        {files.map((file) => (
          <Row
            key={file.uri}
            icon={FileIcon}
            title={file.name}
            subtitle={formatBytes(file.sizeBytes)}
            trailing={
              hasVolumes && (
                <IconButton
                  variant="tonal"
                  icon={Share}
                  label={t('transfer.shareFile', { name: file.name })}
                  onPress={() => onShare(file)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
