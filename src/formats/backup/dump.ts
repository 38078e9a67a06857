import { z } from 'zod';

import { BYTES_PER_MB } from '@/domain/file-limits';
import { findSchema } from '@/domain/find';
import { getPhotoPath, PHOTO_DIRECTORY_PATH, photoSchema } from '@/domain/photo';
import { settingsSchema } from '@/domain/settings';
import { trackPointSchema } from '@/domain/track-point';
import { transectSchema } from '@/domain/transect';

import { decodeJsonEntry, encodeJsonEntry } from './json-entry';

const MAX_ENTRY_BYTES = 20 * BYTES_PER_MB;

/** One entry of the dump: consecutive rows of one table. */
const dumpPageSchema = z.discriminatedUnion('table', [
  z.object({ table: z.literal('settings'), rows: z.array(settingsSchema) }),
  z.object({ table: z.literal('transects'), rows: z.array(transectSchema) }),
  z.object({
    table: z.literal('trackPoints'),
    transectId: z.guid(),
    rows: z.array(trackPointSchema),
  }),
  z.object({ table: z.literal('finds'), rows: z.array(findSchema) }),
  z.object({ table: z.literal('photos'), rows: z.array(photoSchema) }),
]);

export type DumpPage = z.infer<typeof dumpPageSchema>;

/** Entries are numbered so that each row follows the row that it references. */
export function getDumpEntryPath(entryIndex: number, table: DumpPage['table']): string {
  return `data/${String(entryIndex + 1).padStart(5, '0')}-${table}.json`;
}

/** The inverse of `getDumpEntryPath`. Returns null for any other path. */
export function parseDumpEntryIndex(path: string): number | null {
  const match = /^data\/(\d+)-\w+\.json$/.exec(path);
  return match ? Number(match[1]) - 1 : null;
}

/** The inverse of `getPhotoPath`. Returns null for any other path. */
export function parsePhotoId(path: string): string | null {
  const photoId = path.slice(PHOTO_DIRECTORY_PATH.length, path.lastIndexOf('.'));
  const isPhotoPath =
    path === getPhotoPath(photoId) && photoSchema.shape.id.safeParse(photoId).success;
  return isPhotoPath ? photoId : null;
}

/** Returns one entry, or several if long notes take the page past the entry limit. */
export function encodeDumpPage(page: DumpPage): Uint8Array[] {
  const bytes = encodeJsonEntry(page);
  if (bytes.length <= MAX_ENTRY_BYTES || page.rows.length === 1) return [bytes];
  const middleIndex = Math.floor(page.rows.length / 2);
  return [page.rows.slice(0, middleIndex), page.rows.slice(middleIndex)].flatMap((rows) =>
    encodeDumpPage({ ...page, rows } as DumpPage),
  );
}

export function decodeDumpPage(bytes: Uint8Array): DumpPage {
  return decodeJsonEntry(bytes, dumpPageSchema);
}

/** Skips validation, for an entry that `decodeDumpPage` has already accepted. */
export function decodeValidatedDumpPage(bytes: Uint8Array): DumpPage {
  return decodeJsonEntry(bytes, z.custom<DumpPage>());
}
