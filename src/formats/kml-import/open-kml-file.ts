import { AppError } from '@/domain/app-error';
import { getPhotoPath } from '@/domain/photo';
import type { TaskMonitor } from '@/domain/task-monitor';

import { hasZipSignature, openZip, type ZipEntry } from '../archive/zip-reader';
import { decodeXml } from './decode-xml';

const KML_PATH_PATTERN = /\.kml$/i;
const DEFAULT_DOCUMENT_PATTERN = /(^|\/)doc\.kml$/i;
const GDAL_LAYER_PATTERN = /^layers\/.+\.kml$/;
const OWN_PHOTO_PATTERN = /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.jpg$/;
const BACKUP_MANIFEST_PATTERN = /(^|\/)manifest\.json$/;

/** Returns the entry that a placemark's `reference` names, if the file contains it. */
export type GetAttachment = (reference: string) => ZipEntry | undefined;

interface KmlFile {
  xml: string;
  /** GDAL, and so QGIS, saves a KMZ as one document per layer, and `xml` only links to them. */
  layers: ZipEntry[];
  getAttachment: GetAttachment;
}

/** Tells KMZ from KML by content, since file names and MIME types are often wrong. */
export async function openKmlFile(bytes: Uint8Array, monitor: TaskMonitor): Promise<KmlFile> {
  if (!hasZipSignature(bytes)) {
    return { xml: decodeXml(bytes), layers: [], getAttachment: () => undefined };
  }
  const entries = await openZip(bytes);
  const document = selectDocument(entries);
  return {
    xml: decodeXml(await document.readBytes(monitor)),
    layers: entries.filter((entry) => entry !== document && GDAL_LAYER_PATTERN.test(entry.path)),
    getAttachment: indexAttachments(entries, document.path),
  };
}

/** Takes doc.kml, or else the first KML file, from the least nested directory that has one. */
function selectDocument(entries: readonly ZipEntry[]): ZipEntry {
  const getRank = ({ path }: ZipEntry): number =>
    path.split('/').length * 2 - Number(DEFAULT_DOCUMENT_PATTERN.test(path));
  const [document] = entries
    .filter(({ path }) => KML_PATH_PATTERN.test(path))
    .sort((a, b) => getRank(a) - getRank(b));
  if (document) return document;
  const isBackup = entries.some(({ path }) => BACKUP_MANIFEST_PATTERN.test(path));
  throw new AppError(isBackup ? 'import.backupArchive' : 'import.notKml');
}

function indexAttachments(entries: readonly ZipEntry[], documentPath: string): GetAttachment {
  const entriesByPath = new Map(entries.map((entry) => [normalizePath(entry.path), entry]));
  const directoryPath = documentPath.slice(0, documentPath.lastIndexOf('/') + 1);
  const getEntry = (path: string): ZipEntry | undefined =>
    entriesByPath.get(normalizePath(directoryPath + path));
  const ownPhotosByPath = indexOwnPhotos(entries);
  return (reference) =>
    getEntry(reference) ??
    getEntry(decodePercentEscapes(reference)) ??
    ownPhotosByPath.get(reference);
}

/** A photo of the app is named by its id, so it is found in any directory that a tool moved it to. */
function indexOwnPhotos(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const entriesByPath = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const photoId = OWN_PHOTO_PATTERN.exec(entry.path.toLowerCase())?.[1];
    if (photoId) entriesByPath.set(getPhotoPath(photoId), entry);
  }
  return entriesByPath;
}

/** Resolves "." and "..", and folds the differences between Windows, macOS and Android. */
function normalizePath(path: string): string {
  const names: string[] = [];
  for (const name of path.normalize('NFC').toLowerCase().split(/[/\\]/)) {
    if (name === '..') names.pop();
    else if (name !== '.' && name !== '') names.push(name);
  }
  return names.join('/');
}

function decodePercentEscapes(reference: string): string {
  try {
    return decodeURIComponent(reference);
  } catch {
    return reference;
  }
}
