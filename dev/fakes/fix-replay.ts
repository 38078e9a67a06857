import Papa from 'papaparse';
import { z } from 'zod';

import { MS_PER_SECOND } from '@/domain/timestamp';

import type { FakeServices } from './services';

const fixRowSchema = z.object({
  elapsedS: z.number(),
  lat: z.number(),
  lon: z.number(),
  altitudeM: z.number().nullable(),
  accuracyM: z.number(),
  speedMps: z.number().nullable(),
});

type FixRow = z.infer<typeof fixRowSchema>;

export class FixFileError extends Error {}

/** Parses a CSV file with the columns of `FixRow`. The error names the first bad cell. */
export function parseFixRows(csvText: string): FixRow[] {
  const { data } = Papa.parse(csvText, { header: true, dynamicTyping: true, skipEmptyLines: true });
  if (data.length === 0) throw new FixFileError('The file has no rows');
  return data.map((row, index) => {
    const result = fixRowSchema.safeParse(row);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new FixFileError(`Row ${index + 1}, column ${issue?.path.join()}: ${issue?.message}`);
  });
}

/** Emits each row at its elapsed time after the clock's next second. */
export async function replayFixes(
  { clock, location }: FakeServices,
  rows: readonly FixRow[],
): Promise<void> {
  const startMs = clock.getEpochMs() + MS_PER_SECOND;
  for (const { elapsedS, ...fix } of rows) {
    clock.setEpochMs(startMs + Math.round(elapsedS * MS_PER_SECOND));
    location.position = { lat: fix.lat, lon: fix.lon };
    await location.emitFix(fix);
  }
}
