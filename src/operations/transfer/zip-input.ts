import type { ZipInput } from '@/formats/archive/zip-writer';

import type { AppContext } from '../context';

/** Returns the input that puts the stored file at `uri` into an archive as `path`. */
export function createZipInput(
  { services }: AppContext,
  path: string,
  uri: string,
  compression: ZipInput['compression'],
): ZipInput {
  return { path, compression, readBytes: () => services.files.readFile(uri) };
}
