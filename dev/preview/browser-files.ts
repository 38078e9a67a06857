/** Opens the browser's file chooser. Returns no files if the user cancels. */
export function chooseFiles(options: { accept?: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBlob(chunks: Uint8Array[]): Blob {
  return new Blob(chunks as BlobPart[]);
}

export function downloadFile(name: string, href: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
