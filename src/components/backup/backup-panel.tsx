import type { ReactNode } from 'react';

import { useBackup } from '@/hooks/use-backup';

import { BackupButtons } from './backup-buttons';
import { BackupSteps } from './backup-steps';

/** The backup flow outside the navigator, for the error screen. */
export function BackupPanel(): ReactNode {
  const flow = useBackup();
  return (
    <>
      <BackupSteps flow={flow} />
      <BackupButtons flow={flow} />
    </>
  );
}
