/** The backup operations for screens. They load JSZip on first use, which keeps it out of start-up. */

export const createBackup: typeof import('./create-backup').createBackup = async (...parameters) =>
  (await import('./create-backup')).createBackup(...parameters);

export const prepareRestore: typeof import('./prepare-restore').prepareRestore = async (
  ...parameters
) => (await import('./prepare-restore')).prepareRestore(...parameters);

export const applyRestore: typeof import('./apply-restore').applyRestore = async (...parameters) =>
  (await import('./apply-restore')).applyRestore(...parameters);
