import { getPhotoPath, type Photo } from '@/domain/photo';
import { createPhaseMonitor } from '@/domain/task-monitor';
import { getVolumeFileName } from '@/formats/archive/volumes';
import { writeZip } from '@/formats/archive/zip-writer';
import { writeKml, type KmlOutput } from '@/formats/kml/kml-writer';
import type { FileWriter } from '@/services/files';

import { getPhotoUri, streamToFile } from '../storage';
import { createZipInput } from '../transfer/zip-input';
import type { ExportJob, WrittenFiles } from './export-job';

/** Google Earth opens the first KML entry of a KMZ. */
const KMZ_DOCUMENT_PATH = 'doc.kml';

/** Deflating this much KML takes about as long as storing one photo. */
const DOCUMENT_BYTES_PER_WORK_UNIT = 100_000;

interface KmlVolume {
  documentUri: string;
  documentBytes: number;
  photoIds: string[];
}

/** Writes each volume's document under a temporary name, since the final one has the volume count. */
async function writeDocuments(
  job: ExportJob,
): Promise<{ volumes: KmlVolume[]; missingPhotoCount: number }> {
  const { files } = job.context.services;
  const volumes: KmlVolume[] = [];
  let writer: FileWriter | undefined;
  let missingPhotoCount = 0;

  function closeWriter(): void {
    writer?.close();
    writer = undefined;
  }

  const output: KmlOutput = {
    async startVolume() {
      closeWriter();
      const documentUri = `${job.directoryUri}volume-${volumes.length}.tmp`;
      volumes.push({ documentUri, documentBytes: 0, photoIds: [] });
      writer = await files.openWriter(documentUri);
    },
    write(bytes, photos = []) {
      const volume = volumes.at(-1);
      if (!writer || !volume) throw new Error('write() was called before startVolume()');
      writer.write(bytes);
      volume.documentBytes += bytes.length;
      volume.photoIds.push(...photos.map((photo) => photo.id));
    },
    async selectPhotos(candidates) {
      const selection = { photos: [] as Photo[], sizeBytes: 0 };
      for (const photo of candidates) {
        const sizeBytes = await files.getFileSize(getPhotoUri(job.context, photo.id));
        if (sizeBytes === null) {
          missingPhotoCount += 1;
        } else {
          selection.photos.push(photo);
          selection.sizeBytes += sizeBytes;
        }
      }
      return selection;
    },
  };

  try {
    await writeKml(job.source, job.info, output, {
      isArchive: job.request.format === 'kmz',
      maxVolumeBytes: job.maxVolumeBytes,
    });
  } finally {
    closeWriter();
  }
  return { volumes, missingPhotoCount };
}

export async function writeKmlFiles(job: ExportJob): Promise<WrittenFiles> {
  const { volumes } = await writeDocuments(job);
  const fileNames: string[] = [];
  for (const [index, { documentUri }] of volumes.entries()) {
    const fileName = getVolumeFileName(job.baseName, 'kml', index, volumes.length);
    await job.context.services.files.moveFile(documentUri, job.directoryUri + fileName);
    fileNames.push(fileName);
  }
  return { fileNames };
}

function countWorkUnits({ documentBytes, photoIds }: KmlVolume): number {
  return documentBytes / DOCUMENT_BYTES_PER_WORK_UNIT + photoIds.length;
}

export async function writeKmzFiles(job: ExportJob): Promise<WrittenFiles> {
  const { context, archiveMonitor } = job;
  const { volumes, missingPhotoCount } = await writeDocuments(job);
  const totalWorkUnits = volumes.reduce((sum, volume) => sum + countWorkUnits(volume), 0);
  let endFraction = 0;
  const fileNames: string[] = [];
  for (const [index, volume] of volumes.entries()) {
    const { documentUri, photoIds } = volume;
    const fileName = getVolumeFileName(job.baseName, 'kmz', index, volumes.length);
    const inputs = [
      createZipInput(context, KMZ_DOCUMENT_PATH, documentUri, 'DEFLATE'),
      ...photoIds.map((id) =>
        createZipInput(context, getPhotoPath(id), getPhotoUri(context, id), 'STORE'),
      ),
    ];
    const startFraction = endFraction;
    endFraction += countWorkUnits(volume) / totalWorkUnits;
    const monitor = createPhaseMonitor(archiveMonitor, startFraction, endFraction);
    await streamToFile(context, job.directoryUri + fileName, (writer) =>
      writeZip(inputs, writer, monitor),
    );
    await context.services.files.deleteFile(documentUri);
    fileNames.push(fileName);
  }
  return { fileNames, missingPhotoCount };
}
