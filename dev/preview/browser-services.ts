import type { KeyValueStore } from '@/services/system';

import { createFakeClock } from '../fakes/clock';
import { getFileName } from '../fakes/files';
import { createMemoryFileService, type MemoryFileService } from '../fakes/memory-files';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { drawCameraPhoto } from '../sample-data/drawing/draw-photo';
import { chooseFiles, createBlob, downloadFile, readBlob } from './browser-files';
import type { BrowserStorage } from './browser-storage';
import { encodeImageWithCanvas } from './canvas-image-encoder';

export type BrowserServices = FakeServices<MemoryFileService>;

/** An image view fails to decode this, as it fails to load a missing file on the phone. */
const MISSING_IMAGE_URL = 'data:image/jpeg;base64,';

const localKeyValueStore: KeyValueStore = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
};

function serveFilesAsObjectUrls({ files }: BrowserServices): void {
  const objectUrlsByContent = new WeakMap<Uint8Array[], string>();
  files.getImageSource = (uri) => {
    const chunks = files.entries.get(uri);
    if (!chunks) return { uri: MISSING_IMAGE_URL };
    const objectUrl = objectUrlsByContent.get(chunks) ?? URL.createObjectURL(createBlob(chunks));
    objectUrlsByContent.set(chunks, objectUrl);
    return { uri: objectUrl };
  };
}

/** With an empty queue, the camera draws a photo and the picker opens a file chooser. */
function connectPhotosToBrowser({ photos }: BrowserServices): void {
  const { captureImage, pickImages } = photos;
  photos.captureImage = async () =>
    (await captureImage()) ?? photos.createSourceImage(await drawCameraPhoto());
  photos.pickImages = async (maxCount) => {
    if (photos.pickQueue.length === 0) {
      const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: true });
      const images = chosenFiles.map(async (file) =>
        photos.createSourceImage(await readBlob(file)),
      );
      photos.pickQueue.push(await Promise.all(images));
    }
    return pickImages(maxCount);
  };
}

/** With an empty queue, the picker opens a file chooser. Sharing and saving download the file. */
function connectDocumentsToBrowser({ documents, files }: BrowserServices): void {
  const { pickFiles, shareFile, copyToDirectory } = documents;
  const download = (uri: string): void =>
    downloadFile(getFileName(uri), files.getImageSource(uri).uri);
  documents.pickFiles = async (options) => {
    if (documents.pickQueue.length === 0) {
      const externalFiles = (await chooseFiles(options)).map(async (file) =>
        documents.createExternalFile(file.name, await readBlob(file)),
      );
      documents.pickQueue.push(await Promise.all(externalFiles));
    }
    return pickFiles(options);
  };
  documents.shareFile = (uri, mimeType) => {
    download(uri);
    return shareFile(uri, mimeType);
  };
  documents.copyToDirectory = (uri, directoryUri) => {
    download(uri);
    return copyToDirectory(uri, directoryUri);
  };
}

export function createBrowserServices({ sqlite, fileEntries }: BrowserStorage): BrowserServices {
  const services = createFakeServices({
    sqlite,
    files: createMemoryFileService(fileEntries),
    encodeImage: encodeImageWithCanvas,
    clock: createFakeClock(Date.now),
  });
  services.keyValueStore = localKeyValueStore;
  services.clock.getUtcOffsetMinutes = (epochMs) => -new Date(epochMs).getTimezoneOffset();
  services.system.languageTags = [...navigator.languages];
  serveFilesAsObjectUrls(services);
  connectPhotosToBrowser(services);
  connectDocumentsToBrowser(services);
  return services;
}
