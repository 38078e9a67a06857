import { isOptionEnabled, type ExportFormat } from '@/domain/export-options';
import { writeZip } from '@/formats/archive/zip-writer';
import { writeCsv } from '@/formats/csv/csv-writer';
import { listDarwinCoreFiles } from '@/formats/darwin-core/darwin-core-writer';
import { writeGpx } from '@/formats/gpx/gpx-writer';
import type { FileWriter } from '@/services/files';

import { streamToFile } from '../storage';
import { createZipInput } from '../transfer/zip-input';
import type { ExportJob, WrittenFiles } from './export-job';
import { writeKmlFiles, writeKmzFiles } from './kml-files';

interface FormatWriter {
  mimeType: string;
  /** The share of the progress bar for reading records. The rest is for compressing them. */
  readFraction: number;
  writeFiles(job: ExportJob): Promise<WrittenFiles>;
}

async function writeSingleFile(
  { context, directoryUri, baseName }: ExportJob,
  suffix: string,
  write: (writer: FileWriter) => Promise<void>,
): Promise<WrittenFiles> {
  const fileName = baseName + suffix;
  await streamToFile(context, directoryUri + fileName, write);
  return { fileNames: [fileName] };
}

function writeCsvFile(job: ExportJob): Promise<WrittenFiles> {
  const useSemicolons = isOptionEnabled(job.request, 'useSemicolons');
  return writeSingleFile(job, '.csv', (writer) =>
    writeCsv(job.source, job.info, writer, useSemicolons),
  );
}

function writeGpxFile(job: ExportJob): Promise<WrittenFiles> {
  return writeSingleFile(job, '.gpx', (writer) => writeGpx(job.source, job.info, writer));
}

async function writeDarwinCoreArchive(job: ExportJob): Promise<WrittenFiles> {
  const { context, archiveMonitor } = job;
  const textDirectoryUri = `${job.directoryUri}text/`;
  await context.services.files.createDirectory(textDirectoryUri);
  const files = listDarwinCoreFiles(job.source, job.info, context.services.generateId());
  for (const { name, write } of files) await streamToFile(context, textDirectoryUri + name, write);
  const inputs = files.map(({ name }) =>
    createZipInput(context, name, textDirectoryUri + name, 'DEFLATE'),
  );
  const writtenFiles = await writeSingleFile(job, '-dwca.zip', (writer) =>
    writeZip(inputs, writer, archiveMonitor),
  );
  await context.services.files.deleteDirectory(textDirectoryUri);
  return writtenFiles;
}

export const FORMAT_WRITERS: Record<ExportFormat, FormatWriter> = {
  csv: { mimeType: 'text/csv', readFraction: 1, writeFiles: writeCsvFile },
  kml: {
    mimeType: 'application/vnd.google-earth.kml+xml',
    readFraction: 1,
    writeFiles: writeKmlFiles,
  },
  kmz: {
    mimeType: 'application/vnd.google-earth.kmz',
    readFraction: 0.2,
    writeFiles: writeKmzFiles,
  },
  gpx: { mimeType: 'application/gpx+xml', readFraction: 1, writeFiles: writeGpxFile },
  dwca: { mimeType: 'application/zip', readFraction: 0.7, writeFiles: writeDarwinCoreArchive },
};
