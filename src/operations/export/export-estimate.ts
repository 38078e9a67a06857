import {
  countScopeRecords,
  sampleMeanTrackPointCount,
  sampleScopePhotoIds,
  type ScopeCounts,
} from '@/database/export-queries';
import {
  isOptionEnabled,
  type ExportFormat,
  type ExportRequest,
  type ExportScope,
} from '@/domain/export-options';

import type { AppContext } from '../context';
import { getPhotoUri } from '../storage';

/** Up to this many photos or transects are measured. The rest is extrapolated. */
const SAMPLE_SIZE = 30;

export interface ScopeSummary extends ScopeCounts {
  /** These two are estimates. See `SAMPLE_SIZE`. */
  trackPointCount: number;
  photoBytes: number;
}

interface RecordSizes {
  document: number;
  transect: number;
  trackPoint: number;
  find: number;
}

/** Typical bytes per record in the finished file, so KMZ and Darwin Core are after compression. */
const RECORD_SIZES: Record<ExportFormat, RecordSizes> = {
  csv: { document: 200, transect: 0, trackPoint: 0, find: 200 },
  kml: { document: 9000, transect: 2000, trackPoint: 75, find: 2200 },
  kmz: { document: 2000, transect: 400, trackPoint: 17, find: 170 },
  gpx: { document: 250, transect: 100, trackPoint: 105, find: 350 },
  dwca: { document: 2500, transect: 150, trackPoint: 6, find: 50 },
};

export async function summarizeScope(
  context: AppContext,
  scope: ExportScope,
): Promise<ScopeSummary> {
  const { database, services } = context;
  const counts = await database.read((connection) => countScopeRecords(connection, scope));
  const meanPointCount = await database.read((connection) =>
    sampleMeanTrackPointCount(connection, scope, SAMPLE_SIZE),
  );
  const photoIds = await database.read((connection) =>
    sampleScopePhotoIds(connection, scope, SAMPLE_SIZE),
  );
  const sizes = await Promise.all(
    photoIds.map((id) => services.files.getFileSize(getPhotoUri(context, id))),
  );
  const sampleBytes = sizes.reduce<number>((sum, size) => sum + (size ?? 0), 0);
  return {
    ...counts,
    trackPointCount: meanPointCount * counts.transectCount,
    photoBytes: (sampleBytes * counts.photoCount) / (photoIds.length || 1),
  };
}

/** A CSV has rows for finds only. Every other format also holds a survey without finds. */
export function hasExportableRecords(counts: ScopeCounts, format: ExportFormat): boolean {
  return counts.findCount > 0 || (format !== 'csv' && counts.transectCount > 0);
}

/** Returns two significant digits, which is as exact as it can be. */
export function estimateExportBytes(summary: ScopeSummary, request: ExportRequest): number {
  const sizes = RECORD_SIZES[request.format];
  const hasTracks = !isOptionEnabled(request, 'hideExactLocations');
  const sizeBytes =
    sizes.document +
    sizes.transect * summary.transectCount +
    sizes.find * summary.findCount +
    (hasTracks ? sizes.trackPoint * summary.trackPointCount : 0) +
    (isOptionEnabled(request, 'includePhotos') ? summary.photoBytes : 0);
  return Number(sizeBytes.toPrecision(2));
}

/** An archive's text is on disk before it is compressed, and is at most as large as plain KML. */
export function estimateWorkingBytes(summary: ScopeSummary, request: ExportRequest): number {
  const isArchive = request.format === 'kmz' || request.format === 'dwca';
  const textBytes = isArchive ? estimateExportBytes(summary, { ...request, format: 'kml' }) : 0;
  return estimateExportBytes(summary, request) + textBytes;
}
