import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { isOptionEnabled } from '@/domain/export-options';
import { goBack } from '@/hooks/navigation';
import type { ExportFlow } from '@/hooks/use-export';
import type { ExportResult } from '@/operations/export/export-records';

import { TransferFileList } from './transfer-file-list';

interface ExportResultProps {
  flow: ExportFlow;
  result: ExportResult;
}

export function ExportResultFiles({ flow, result }: ExportResultProps): ReactNode {
  const { t } = useTranslation();
  const { files, missingPhotoCount } = result;
  const isGeneralized = isOptionEnabled(flow.form.request, 'hideExactLocations');
  return (
    <>
      <Notice
        tone="success"
        title={t(flow.isSaved ? 'export.savedTitle' : 'export.readyTitle')}
        message={t(isGeneralized ? 'export.locationsHidden' : 'export.locationsExact')}
      />
      <ErrorNotice error={flow.saveError} />
      {missingPhotoCount > 0 && (
        <Notice tone="warning" message={t('export.missingPhotos', { count: missingPhotoCount })} />
      )}
      <TransferFileList files={files} onShare={flow.sharing.run} />
    </>
  );
}

export function ExportResultButtons({ flow, result: { files } }: ExportResultProps): ReactNode {
  const { t } = useTranslation();
  const onlyFile = files.length === 1 ? files[0] : undefined;
  return (
    <>
      {flow.isSaved && <Button label={t('common.actions.done')} onPress={goBack} />}
      {onlyFile && (
        <Button
          variant={flow.isSaved ? 'secondary' : 'primary'}
          icon={Share}
          label={t('transfer.share')}
          onPress={() => flow.sharing.run(onlyFile)}
        />
      )}
      {!flow.isSaved && (
        <Button
          variant={onlyFile ? 'secondary' : 'primary'}
          icon={FolderDown}
          label={t('transfer.saveToFolder')}
          onPress={flow.saveResult}
        />
      )}
      <Button variant="quiet" label={t('export.changeOptions')} onPress={flow.returnToForm} />
    </>
  );
}
