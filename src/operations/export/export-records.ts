import { AppError, toAppError } from '@/domain/app-error';
import { isOptionEnabled, type ExportRequest } from '@/domain/export-options';
import { getLocale } from '@/domain/settings';
import { createPhaseMonitor, createTaskMonitor, type TaskOptions } from '@/domain/task-monitor';
import { getDatePart } from '@/domain/timestamp';
import type { DocumentInfo, ExportSource } from '@/formats/export-source';
import { generalizeSource } from '@/formats/generalization';
import { omitImportTimes } from '@/formats/import-times';

import { getLocalTimestamp, type AppContext } from '../context';
import { fillTemporaryDirectory, requireFreeSpace } from '../storage';
import type { GeneratedFile } from '../transfer/generated-files';
import { estimateWorkingBytes, hasExportableRecords, summarizeScope } from './export-estimate';
import { createFileBaseName } from './export-file-name';
import { openExportSource } from './export-source';
import { FORMAT_WRITERS } from './format-writers';

export interface ExportResult {
  directoryUri: string;
  /** Several only if a KML or KMZ continues in volumes. */
  files: GeneratedFile[];
  /** Photos that were left out of a KMZ because their files no longer exist. */
  missingPhotoCount: number;
}

/** An export of one transect is named after it, unless its name is hidden. */
function describeDocument(
  context: AppContext,
  source: ExportSource,
): { info: DocumentInfo; baseName: string } {
  const locale = getLocale(context.stores.settings$.peek());
  const t = context.i18n.getFixedT(locale);
  const createdAt = getLocalTimestamp(context);
  const isNamed =
    source.transects.length === 1 && !source.hasIncidentalFinds && !source.isGeneralized;
  const transect = isNamed ? source.transects[0] : undefined;
  const title = transect?.name ?? t('export.document.title', { date: getDatePart(createdAt) });
  return {
    info: { title, createdAt, locale, t },
    baseName: createFileBaseName(transect?.name ?? '', transect?.startedAt || createdAt),
  };
}

function filterSource(source: ExportSource, request: ExportRequest): ExportSource {
  if (isOptionEnabled(request, 'hideExactLocations')) {
    return generalizeSource(omitImportTimes(source));
  }
  return request.format === 'dwca' ? omitImportTimes(source) : source;
}

/** Writes the export to a temporary directory. After a failure or a cancel, no file remains. */
export async function exportRecords(
  context: AppContext,
  request: ExportRequest,
  options: TaskOptions & { maxVolumeBytes?: number } = {},
): Promise<ExportResult> {
  const { mimeType, readFraction, writeFiles } = FORMAT_WRITERS[request.format];
  const monitor = createTaskMonitor(options);
  const summary = await summarizeScope(context, request.scope);
  if (!hasExportableRecords(summary, request.format)) throw new AppError('export.nothingToExport');
  await requireFreeSpace(context, estimateWorkingBytes(summary, request));

  const readMonitor = createPhaseMonitor(monitor, 0, readFraction);
  const source = filterSource(
    await openExportSource(context, request, summary, readMonitor),
    request,
  );

  return fillTemporaryDirectory(context, async (directoryUri) => {
    const { fileNames, missingPhotoCount = 0 } = await writeFiles({
      context,
      request,
      source,
      ...describeDocument(context, source),
      directoryUri,
      archiveMonitor: createPhaseMonitor(monitor, readFraction, 1),
      maxVolumeBytes: options.maxVolumeBytes,
    });
    const files = fileNames.map(async (name) => {
      const uri = directoryUri + name;
      const sizeBytes = (await context.services.files.getFileSize(uri)) ?? 0;
      return { uri, name, mimeType, sizeBytes };
    });
    return { directoryUri, files: await Promise.all(files), missingPhotoCount };
  }).catch((error: unknown) => {
    throw toAppError(error);
  });
}
