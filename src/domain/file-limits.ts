export const BYTES_PER_MB = 1_000_000;

/** Limits on what the app reads. JSZip holds a whole archive in memory. */
export const MAX_FILE_BYTES = 200 * BYTES_PER_MB;
export const MAX_INFLATED_ARCHIVE_BYTES = 400 * BYTES_PER_MB;

/** Limit on what the app writes, counted before compression, so that it can read every volume. */
export const MAX_VOLUME_BYTES = 190 * BYTES_PER_MB;

export function sumSizeBytes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((sum, item) => sum + item.sizeBytes, 0);
}
