import { AppError } from '@/domain/app-error';
import { MAX_VOLUME_BYTES } from '@/domain/file-limits';
import type { Photo } from '@/domain/photo';
import type { Transect } from '@/domain/transect';

import { createVolumeSplitter } from '../archive/volumes';
import { encodeText, listFindGroups, type DocumentInfo, type ExportSource } from '../export-source';
import { formatTextElement, XML_DECLARATION } from '../xml-text';
import { formatSchemas, TYPED_DATA_SYNTAX, UNTYPED_DATA_SYNTAX } from './kml-data';
import { createPlacemarkFormatter } from './kml-placemarks';
import { formatStyles } from './kml-styles';
import { readKmlTrack } from './kml-track';

/** Receives one complete KML document per volume. */
export interface KmlOutput {
  /** Ends the current volume, if there is one, and starts the next. */
  startVolume(): Promise<void>;
  /** `photos` are those that `bytes` refer to, so they belong in the current volume. */
  write(bytes: Uint8Array, photos?: readonly Photo[]): void;
  /** Returns those of `photos` whose files exist, and their total size. */
  selectPhotos(photos: readonly Photo[]): Promise<{ photos: Photo[]; sizeBytes: number }>;
}

interface KmlOptions {
  /** True for the document of a KMZ. */
  isArchive: boolean;
  maxVolumeBytes?: number;
}

const FOLDER_END = encodeText('</Folder>\n');
const DOCUMENT_END = encodeText('</Document>\n</kml>\n');
const NO_PHOTOS = { photos: [], sizeBytes: 0 };

function formatDocumentStart({ title, t }: DocumentInfo): string {
  return `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>${formatTextElement('name', title)}<open>1</open>
${formatStyles()}${formatSchemas(t)}`;
}

/**
 * Writes a folder per transect and one of incidental finds. A folder that continues in the next
 * volume repeats its transect there, so that each volume imports on its own.
 */
export async function writeKml(
  source: ExportSource,
  info: DocumentInfo,
  output: KmlOutput,
  { isArchive, maxVolumeBytes = MAX_VOLUME_BYTES }: KmlOptions,
): Promise<void> {
  const documentStart = encodeText(formatDocumentStart(info));
  const placemarks = createPlacemarkFormatter(
    info,
    isArchive ? UNTYPED_DATA_SYNTAX : TYPED_DATA_SYNTAX,
  );
  const assignVolume = createVolumeSplitter(maxVolumeBytes);
  let volumeIndex = 0;

  async function startNextVolume(): Promise<void> {
    output.write(DOCUMENT_END);
    volumeIndex += 1;
    await output.startVolume();
    output.write(documentStart);
  }

  async function readFolderStart(transect: Transect | null): Promise<Uint8Array> {
    const name = transect?.name ?? info.t('export.document.incidentalFinds');
    const placemark = transect
      ? placemarks.formatTransect(transect, await readKmlTrack(source.readTrackPages(transect)))
      : '';
    const bytes = encodeText(`<Folder>${formatTextElement('name', name)}\n${placemark}`);
    // The rest of a volume must hold any find with all of its photos.
    if (bytes.length > maxVolumeBytes / 2) throw new AppError('export.transectTooLarge', { name });
    return bytes;
  }

  async function writeFolder(transect: Transect | null): Promise<void> {
    const folderStart = await readFolderStart(transect);
    const folderBytes = folderStart.length + FOLDER_END.length;
    if (assignVolume(folderBytes, 0) > volumeIndex) await startNextVolume();
    output.write(folderStart);

    for await (const { finds, photosByFindId } of source.readFindPages(transect)) {
      for (const find of finds) {
        const findPhotos = photosByFindId.get(find.id);
        const { photos, sizeBytes } = findPhotos
          ? await output.selectPhotos(findPhotos)
          : NO_PHOTOS;
        const placemark = encodeText(placemarks.formatFind(find, photos));
        if (assignVolume(placemark.length + sizeBytes, photos.length) > volumeIndex) {
          output.write(FOLDER_END);
          await startNextVolume();
          assignVolume(folderBytes, 0);
          output.write(folderStart);
        }
        output.write(placemark, photos);
      }
    }
    output.write(FOLDER_END);
  }

  await output.startVolume();
  output.write(documentStart);
  for (const transect of listFindGroups(source)) await writeFolder(transect);
  output.write(DOCUMENT_END);
}
