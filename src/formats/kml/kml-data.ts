/** Typed ExtendedData, which QGIS reads as attribute columns. */
import type { TFunction } from 'i18next';

import type { Find } from '@/domain/find';
import type { Transect } from '@/domain/transect';

import { getColumnLabel, type FieldName } from '../field-labels';
import { escapeXml, formatTextElement } from '../xml-text';
import {
  FIND_KML_FIELDS,
  PHOTOS_KML_KEY,
  TRACK_KML_KEYS,
  TRANSECT_KML_FIELDS,
  type KmlField,
  type TrackKmlKey,
} from './kml-keys';

type KmlValue = string | number | boolean | null;

/** Written for readers in other programs. The importer derives them again. */
const DERIVED_FIND_KEYS = ['scientificName', 'localName', 'mgrsSquare', PHOTOS_KML_KEY] as const;

export type FindExtraData = Record<(typeof DERIVED_FIND_KEYS)[number], string | null>;
export type TrackData = Record<TrackKmlKey, string>;

const TRANSECT_SCHEMA_ID = 'transectFields';
const FIND_SCHEMA_ID = 'findFields';

function formatSimpleField(key: string, type: KmlField['type'], label: string): string {
  return `<SimpleField name="${key}" type="${type}">${formatTextElement('displayName', label)}</SimpleField>\n`;
}

export function formatSchemas(t: TFunction): string {
  const formatFields = (fields: readonly KmlField<FieldName>[]): string =>
    fields.map(({ key, type }) => formatSimpleField(key, type, getColumnLabel(t, key))).join('');
  const trackFields = TRACK_KML_KEYS.map((key) =>
    formatSimpleField(key, 'string', t(`export.document.${key}`)),
  );
  const extraFields = DERIVED_FIND_KEYS.map((key) =>
    formatSimpleField(key, 'string', getColumnLabel(t, key)),
  );
  return `<Schema name="transect" id="${TRANSECT_SCHEMA_ID}">
${formatFields(TRANSECT_KML_FIELDS)}${trackFields.join('')}</Schema>
<Schema name="find" id="${FIND_SCHEMA_ID}">
${formatFields(FIND_KML_FIELDS)}${extraFields.join('')}</Schema>\n`;
}

function formatSimpleData(key: string, content: string | number): string {
  return `<SimpleData name="${key}">${content}</SimpleData>`;
}

function formatValue(key: string, value: KmlValue): string {
  if (value === null) return '';
  return formatSimpleData(key, typeof value === 'string' ? escapeXml(value) : Number(value));
}

function formatExtendedData(schemaId: string, elements: string): string {
  return `<ExtendedData><SchemaData schemaUrl="#${schemaId}">${elements}</SchemaData></ExtendedData>`;
}

/** `track` holds only numbers and timestamps, so its long lists are not escaped. */
export function formatTransectData(transect: Transect, track: TrackData | null): string {
  let elements = '';
  for (const { key } of TRANSECT_KML_FIELDS) elements += formatValue(key, transect[key]);
  if (track) for (const key of TRACK_KML_KEYS) elements += formatSimpleData(key, track[key]);
  return formatExtendedData(TRANSECT_SCHEMA_ID, elements);
}

export function formatFindData(find: Find, extraData: FindExtraData): string {
  let elements = '';
  for (const { key } of FIND_KML_FIELDS) elements += formatValue(key, find[key]);
  for (const key of DERIVED_FIND_KEYS) elements += formatValue(key, extraData[key]);
  return formatExtendedData(FIND_SCHEMA_ID, elements);
}
