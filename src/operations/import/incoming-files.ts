import type { AppContext } from '../context';

/**
 * iOS copies each file that another app opens into Documents/Inbox and never removes it. This never
 * rejects: a copy that cannot be deleted now is deleted after the next incoming file.
 */
export async function deleteIncomingFiles({ services }: AppContext): Promise<void> {
  const { files } = services;
  const inboxUri = `${files.documentDirectoryUri}Inbox/`;
  const fileNames = await files.listDirectory(inboxUri).catch(() => []);
  await Promise.allSettled(fileNames.map((fileName) => files.deleteFile(inboxUri + fileName)));
}
