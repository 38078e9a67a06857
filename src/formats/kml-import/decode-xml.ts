import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { AppError, toAppError } from '@/domain/app-error';

const PROLOG_BYTES = 1024;
const DECLARED_ENCODING_PATTERN = /^<\?xml[^>]*?\sencoding\s*=\s*["']([^"']+)/i;

/** Decodes `bytes` in the encoding that the BOM or the XML declaration names, by default UTF-8. */
export function decodeXml(bytes: Uint8Array): string {
  const bomEncoding = getBOMEncoding(bytes);
  const prolog = new TextDecoder(bomEncoding ?? 'utf-8')
    .decode(bytes.subarray(0, PROLOG_BYTES))
    .trimStart();
  if (!prolog.startsWith('<')) throw new AppError('import.notKml');

  const encoding = bomEncoding ?? DECLARED_ENCODING_PATTERN.exec(prolog)?.[1] ?? 'UTF-8';
  // A declaration that is readable as ASCII is not in UTF-16, although such bytes often decode.
  if (!bomEncoding && /^utf-16/i.test(encoding)) {
    throw new AppError('import.encodingMismatch', { encoding });
  }
  try {
    // With `stream`, a file that ends inside a character is reported as truncated by the scanner.
    return new TextDecoder(encoding, { fatal: true }).decode(bytes, { stream: true });
  } catch (error) {
    // The constructor throws a RangeError, and decode() a TypeError.
    const isUnsupported = error instanceof RangeError;
    const code = isUnsupported ? 'import.unsupportedEncoding' : 'import.encodingMismatch';
    throw toAppError(error, code, { encoding });
  }
}
