import { transliterateToLatin } from './serbian-script';

export const MAX_NOTES_LENGTH = 10_000;

// With the u flag, a surrogate pair is one code point, so only unpaired surrogates match.
const XML_FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/**
 * Normalizes text that enters the app, so that every file format can carry it unchanged: removes
 * the characters that XML 1.0 forbids, converts line ends to LF and trims both ends.
 */
export function sanitizeText(text: string): string {
  return text.replace(XML_FORBIDDEN_CHARACTERS, '').replace(/\r\n?/g, '\n').trim();
}

/** Like `sanitizeText`, but returns null for text that is empty after normalization. */
export function sanitizeOptionalText(text: string): string | null {
  return sanitizeText(text) || null;
}

/** Folds script, case and diacritics: "Жаба", "žaba" and "zaba" agree, as do "ђ", "đ" and "dj". */
export function foldSearchText(text: string): string {
  return transliterateToLatin(text.toLowerCase())
    .replace(/đ/g, 'dj')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Splits `query` into folded terms. A text matches when it contains every term. */
export function splitSearchTerms(query: string): string[] {
  return foldSearchText(query).split(/\s+/).filter(Boolean);
}
