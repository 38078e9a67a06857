/** Loads JSZip and the writers on first use, which keeps them out of start-up. */
export const exportRecords: typeof import('./export-records').exportRecords = async (
  ...parameters
) => (await import('./export-records')).exportRecords(...parameters);
