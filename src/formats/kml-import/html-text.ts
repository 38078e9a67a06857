import { decodeEntities } from './xml-element';

const TAG_PATTERN = /<\/?[a-z][a-z\d:]*(?:\s[^<>]*)?\/?>/gi;
const HIDDEN_CONTENT_PATTERN = /<!--[^]*?(?:-->|$)|<(script|style|title)\b[^]*?(?:<\/\1>|$)/gi;
const LINE_BREAK_PATTERN = /<\/?(?:br|div|h[1-6]|hr|li|p|table|tr)\b[^<>]*>/gi;
const CELL_END_PATTERN = /<\/t[dh]>/gi;

/** Matches an element that HTML defines, so that "<juvenile>" in plain text is not markup. */
const HTML_PATTERN =
  /<!--|<\/[a-z][a-z\d:]*>|<(?:a|b|br|div|font|hr|i|img|p|span|table)(?:\s[^<>]*)?\/?>/i;

const LINK_PATTERN = /\s(?:src|href)\s*=\s*(?:"([^"<>]*)"|'([^'<>]*)'|([^\s"'<>]+))/gi;

/** Returns the text that a balloon shows for `html`. Plain text keeps its line breaks. */
export function convertHtmlToText(html: string): string {
  if (!HTML_PATTERN.test(html)) return decodeEntities(html);
  const text = html
    .replace(HIDDEN_CONTENT_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(CELL_END_PATTERN, ' ')
    .replace(TAG_PATTERN, '');
  return decodeEntities(text)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

/** Returns the target of each image and link in `html`. */
export function listLinkTargets(html: string): string[] {
  return [...html.matchAll(LINK_PATTERN)].map((match) =>
    decodeEntities(match[1] ?? match[2] ?? match[3] ?? ''),
  );
}
