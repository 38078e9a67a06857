import {
  CONDITION_ENUMS,
  FIND_ENUMS,
  IDENTIFICATIONS,
  TRANSECT_SOURCES,
  TRANSECT_STATUSES,
} from '@/domain/enums';
import type { ImportField } from '@/domain/import-report';

import type { KmlField } from '../kml/kml-keys';
import type { DataEntry } from './placemark';
import { readText } from './records';

/** A placemark's data by lower-case key, since some tools change the case of field names. */
export type OwnValues = ReadonlyMap<string, string>;

const TEXT_KEYS = new Set(['name', 'observer', 'notes']);
const ID_KEYS = new Set(['id', 'transectId', 'routeId']);

const ENUM_CODES_BY_LOWER_CASE = new Map<string, string>(
  [CONDITION_ENUMS, FIND_ENUMS, { IDENTIFICATIONS, TRANSECT_SOURCES, TRANSECT_STATUSES }]
    .flatMap((enums) => Object.values<readonly string[]>(enums).flat())
    .map((code) => [code.toLowerCase(), code]),
);

const BOOLEANS_BY_TEXT = new Map([
  ['1', true],
  ['true', true],
  ['0', false],
  ['false', false],
]);

export function indexValues(data: readonly DataEntry[]): OwnValues {
  const values = new Map<string, string>();
  for (const { key, value } of data) values.set(key.toLowerCase(), value);
  return values;
}

export function isOwnFind(values: OwnValues): boolean {
  return hasMostKeys(values, ['speciesid', 'observedat', 'identification', 'waterbody']);
}

export function isOwnTransect(values: OwnValues): boolean {
  return hasMostKeys(values, ['routeid', 'startedat', 'distancem', 'iscompletelist']);
}

/** Other producers use some of these keys too, and an edited record may have lost one. */
function hasMostKeys(values: OwnValues, keys: readonly string[]): boolean {
  return keys.filter((key) => values.get(key)).length >= keys.length - 1;
}

/** Converts each field's text to its type. An absent or empty value is null. Nothing is validated. */
export function readFieldValues(
  fields: readonly KmlField[],
  values: OwnValues,
): Record<string, unknown> {
  const record: Record<string, unknown> = {};
  for (const field of fields) {
    const text = values.get(field.key.toLowerCase());
    record[field.key] = text ? convertValue(field, text) : null;
  }
  return record;
}

function convertValue({ key, type }: KmlField, text: string): unknown {
  if (type === 'int' || type === 'double') return Number(text);
  if (TEXT_KEYS.has(key)) return readText(key as ImportField, text);
  const lowerCaseText = text.toLowerCase();
  if (type === 'bool') return BOOLEANS_BY_TEXT.get(lowerCaseText);
  if (ID_KEYS.has(key)) return lowerCaseText;
  return ENUM_CODES_BY_LOWER_CASE.get(lowerCaseText) ?? text;
}
