import { CSV_LINE_END, formatTextCell } from '../csv/csv-text';

const TERM_NAMESPACE = 'http://rs.tdwg.org/dwc/terms/';

/** A term that is absent or null is an empty cell. */
export type DarwinCoreRow<Term extends string> = Partial<Record<Term, string | number | null>>;

/** One data file. Its first term is `eventID`, which joins the extension to the core. */
export interface DarwinCoreTable<Term extends string> {
  fileName: string;
  className: 'Event' | 'Occurrence';
  terms: readonly Term[];
}

export function formatHeaderRow({ terms }: DarwinCoreTable<string>): string {
  return terms.join(',') + CSV_LINE_END;
}

export function formatRow<Term extends string>(
  { terms }: DarwinCoreTable<Term>,
  row: DarwinCoreRow<Term>,
): string {
  const cells = terms.map((term) => {
    const value = row[term];
    return typeof value === 'string' ? formatTextCell(value) : value;
  });
  return cells.join(',') + CSV_LINE_END;
}

/** Returns the element of meta.xml that describes `table`. */
export function formatTableDescriptor(
  { fileName, className, terms }: DarwinCoreTable<string>,
  role: 'core' | 'extension',
): string {
  const fields = terms.map(
    (term, index) => `    <field index="${index}" term="${TERM_NAMESPACE}${term}"/>`,
  );
  return `  <${role} rowType="${TERM_NAMESPACE}${className}" encoding="UTF-8" fieldsTerminatedBy="," fieldsEnclosedBy="&quot;" linesTerminatedBy="\\r\\n" ignoreHeaderLines="1">
    <files><location>${fileName}</location></files>
    <${role === 'core' ? 'id' : 'coreid'} index="0"/>
${fields.join('\n')}
  </${role}>`;
}
