import type { Find } from '@/domain/find';
import type { SqlConnection, SqlValue } from '@/services/database';

import { toCursorParameters, type PageCursor, type PageRequest } from './paging';
import { IN_JSON_ARRAY, listColumns } from './rows';

const SUMMARY_FIELD_NAMES = [
  'id',
  'speciesId',
  'identification',
  'stage',
  'dataType',
  'abundance',
  'observedAt',
  'lat',
  'lon',
] as const;

const SUMMARY_COLUMNS = `${listColumns('finds', SUMMARY_FIELD_NAMES)},
  (SELECT id FROM photos WHERE findId = finds.id ORDER BY rowid LIMIT 1) AS firstPhotoId`;

/** What a list row and a map marker show of a find. */
export interface FindSummary extends Pick<Find, (typeof SUMMARY_FIELD_NAMES)[number]> {
  firstPhotoId: string | null;
}

export interface FindSearchResult extends FindSummary, PageCursor {
  /** Null for an incidental find. */
  transectName: string | null;
}

/** One word of a search. A find matches it by its species, its notes or its transect's name. */
interface SearchTerm {
  /** Folded with `foldSearchText`. */
  text: string;
  /** The species whose names match `text`. */
  speciesIds: readonly string[];
}

/** A find must meet every criterion. */
export interface FindCriteria {
  terms: readonly SearchTerm[];
  speciesIds?: readonly string[];
  isIncidental?: boolean;
  isProbable?: boolean;
}

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

function createTermCondition({ text, speciesIds }: SearchTerm): Condition {
  return {
    sql: `(speciesId ${IN_JSON_ARRAY} OR instr(searchText, ?)
      OR transectId IN (SELECT id FROM transects WHERE instr(transects.searchText, ?)))`,
    parameters: [JSON.stringify(speciesIds), text, text],
  };
}

/** SQLite stops at a row's first false condition, so the cheap and selective ones come first. */
function listConditions(criteria: FindCriteria): Condition[] {
  const { terms, speciesIds, isIncidental, isProbable } = criteria;
  const conditions: Condition[] = [];
  if (speciesIds) {
    conditions.push({
      sql: `speciesId ${IN_JSON_ARRAY}`,
      parameters: [JSON.stringify(speciesIds)],
    });
  }
  if (isIncidental) conditions.push({ sql: 'transectId IS NULL', parameters: [] });
  if (isProbable) conditions.push({ sql: "identification = 'probable'", parameters: [] });
  const longestTermsFirst = [...terms].sort((a, b) => b.text.length - a.text.length);
  return [...conditions, ...longestTermsFirst.map(createTermCondition)];
}

/** Returns one page of the finds that meet `criteria`, newest first. */
export function listMatchingFinds(
  connection: SqlConnection,
  criteria: FindCriteria,
  { after, limit }: PageRequest,
): Promise<FindSearchResult[]> {
  const conditions = [
    { sql: '(observedAtMs, id) < (?, ?)', parameters: toCursorParameters(after) },
    ...listConditions(criteria),
  ];
  return connection.query(
    `SELECT ${SUMMARY_COLUMNS}, observedAtMs AS epochMs,
       (SELECT name FROM transects WHERE id = finds.transectId) AS transectName
     FROM finds WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}
     ORDER BY observedAtMs DESC, id DESC LIMIT ?`,
    [...conditions.flatMap(({ parameters }) => parameters), limit],
  );
}

/** Returns a transect's finds, oldest first. */
export function listTransectFindSummaries(
  connection: SqlConnection,
  transectId: string,
): Promise<FindSummary[]> {
  return connection.query(
    `SELECT ${SUMMARY_COLUMNS} FROM finds WHERE transectId = ? ORDER BY observedAtMs, id`,
    [transectId],
  );
}
