import { sanitizeText } from '@/domain/text';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Escapes `text` for the content of an XML or HTML element. It is not safe in an attribute. */
export function escapeXml(text: string): string {
  return sanitizeText(text)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Returns an element that holds `text`, or an empty string if `text` is null. */
export function formatTextElement(tagName: string, text: string | null): string {
  return text === null ? '' : `<${tagName}>${escapeXml(text)}</${tagName}>`;
}
