import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TransectList } from '@/components/transect/transect-list';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { listTransects, TRANSECT_PAGE_SIZE } from '@/operations/review/list-transects';

export default function TransectsRoute(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listTransects, TRANSECT_PAGE_SIZE, null);
  const hasTransects = Boolean(query.data?.rows.length);
  const actions = hasTransects && (
    <>
      <IconButton
        icon={FileDown}
        label={t('transect.home.import')}
        onPress={() => router.navigate('/import')}
      />
      <IconButton
        icon={Share}
        label={t('transect.actions.export')}
        onPress={() => router.navigate('/export')}
      />
    </>
  );
  return (
    <Screen kind="tab" title={t('common.tabs.transects')} actions={actions} isScrollable={false}>
      <TransectList query={query} />
    </Screen>
  );
}
