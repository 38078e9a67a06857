import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { TaskProgress } from '@/hooks/use-task';

interface TransferProgressProps {
  title: string;
  icon: LucideIcon;
  task: TaskProgress;
}

/** A running export, import, backup or restore, with its Cancel button. */
export function TransferProgress({ title, icon, task }: TransferProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} iconColor="yellow" title={title} message={t('transfer.keepOpen')}>
      <ProgressBar fraction={task.fraction} label={title} />
      <Text aria-hidden variant="figure" align="center">
        {Math.round(task.fraction * 100)}%
      </Text>
      <Button variant="quiet" label={t('common.actions.cancel')} onPress={task.cancel} />
    </EmptyState>
  );
}
