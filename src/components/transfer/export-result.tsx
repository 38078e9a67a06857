import Check from 'lucide-react-native/icons/check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { isOptionEnabled } from '@/domain/export-options';
import { goBack } from '@/hooks/navigation';
import type { ExportFlow } from '@/hooks/use-export';
import type { ExportResult } from '@/operations/export/export-records';

import { FORMAT_ICONS } from './export-formats';
import { TransferFileList } from './transfer-file-list';

interface ExportResultProps {
  flow: ExportFlow;
  result: ExportResult;
}

export function ExportResultFiles({ flow, result }: ExportResultProps): ReactNode {
  const { t } = useTranslation();
  const { files, missingPhotoCount } = result;
  const { request } = flow.form;
  const heading = flow.isSaved
    ? ({ icon: Check, iconColor: 'green', title: t('export.savedTitle') } as const)
    : { ...FORMAT_ICONS[request.format], title: t('export.readyTitle') };
  const isGeneralized = isOptionEnabled(request, 'hideExactLocations');
  return (
    <>
      <EmptyState
        {...heading}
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
