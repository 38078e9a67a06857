export const CSV_LINE_END = '\r\n';

/** A spreadsheet evaluates a cell that begins with one of these. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Every delimiter that a spreadsheet may guess is quoted, whichever one the file uses. */
const QUOTED_PATTERN = /[",;\t\r\n]/;

/** Returns the RFC 4180 cell for `text`. An apostrophe keeps it from being read as a formula. */
export function formatTextCell(text: string | null): string {
  if (!text) return '';
  const literal = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return QUOTED_PATTERN.test(literal) ? `"${literal.replaceAll('"', '""')}"` : literal;
}
