import { foldSearchText } from '@/domain/text';
import { getDatePart, type Timestamp } from '@/domain/timestamp';

const MAX_SLUG_LENGTH = 60;
const DEFAULT_SLUG = 'bombina';

/**
 * Returns a name such as "klisura-djetinje-2026-05-09". It has only ASCII letters, digits and
 * hyphens, which every file system, URI and mail program carries unchanged.
 */
export function createFileBaseName(title: string, timestamp: Timestamp): string {
  const slug = foldSearchText(title)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
  return `${slug || DEFAULT_SLUG}-${getDatePart(timestamp)}`;
}
