import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationAccessNotice } from '@/components/recording/location-access-notice';
import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import type { Transect } from '@/domain/transect';
import { useAction } from '@/hooks/use-action';
import { useRecordingProblems } from '@/hooks/use-recording-problems';
import { useRuntime } from '@/hooks/use-runtime';
import { resumeTransect } from '@/operations/recording/transect-status';

export function openTransectEditor(transectId: string): void {
  router.navigate(`/transect/${transectId}/edit`);
}

export function openRepeatSheet(transectId: string): void {
  router.navigate(`/new-transect?repeatOf=${transectId}`);
}

interface TransectActionsProps {
  transect: Transect;
  onDelete: () => void;
}

/** The buttons of the title bar. */
export function TransectActions({ transect, onDelete }: TransectActionsProps): ReactNode {
  const { t } = useTranslation();
  const editAction: MenuAction = {
    title: t('transect.actions.edit'),
    subtitle: t('transect.actions.editHint'),
    icon: Pencil,
    iconColor: 'yellow',
    onPress: () => openTransectEditor(transect.id),
  };
  const repeatAction: MenuAction = {
    title: t('transect.actions.repeat'),
    subtitle: t('transect.actions.repeatHint'),
    icon: Repeat,
    iconColor: 'green',
    onPress: () => openRepeatSheet(transect.id),
  };
  const deleteAction: MenuAction = {
    title: t('transect.actions.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: onDelete,
  };
  const isFinished = transect.status === 'finished';
  return (
    <>
      <IconButton
        icon={Share}
        label={t('transect.actions.export')}
        onPress={() => router.navigate(`/export?transectId=${transect.id}`)}
      />
      <ActionMenu
        title={transect.name}
        actions={isFinished ? [editAction, repeatAction, deleteAction] : [editAction, deleteAction]}
      />
    </>
  );
}

/** Leads from the open transect back to its recording. */
export function OpenTransectFooter({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { locationProblem } = useRecordingProblems();
  const resume = useAction(async () => {
    await resumeTransect(runtime);
    router.navigate('/map');
  });
  return (
    <>
      {locationProblem && <LocationAccessNotice problem={locationProblem} />}
      {isPaused ? (
        <Button
          icon={Play}
          label={t('transect.actions.resume')}
          isBusy={resume.isPending}
          onPress={resume.run}
        />
      ) : (
        <Button
          icon={MapIcon}
          label={t('transect.actions.openMap')}
          onPress={() => router.navigate('/map')}
        />
      )}
    </>
  );
}
