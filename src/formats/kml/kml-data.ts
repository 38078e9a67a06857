/** ExtendedData, which QGIS reads as attribute columns. */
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

/** The first three are for other programs: the importer derives them again. */
const EXTRA_FIND_KEYS = ['scientificName', 'localName', 'mgrsSquare', PHOTOS_KML_KEY] as const;

export type FindExtraData = Record<(typeof EXTRA_FIND_KEYS)[number], string | null>;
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
  const extraFields = EXTRA_FIND_KEYS.map((key) =>
    formatSimpleField(key, 'string', getColumnLabel(t, key)),
  );
  return `<Schema name="transect" id="${TRANSECT_SCHEMA_ID}">
${formatFields(TRANSECT_KML_FIELDS)}${trackFields.join('')}</Schema>
<Schema name="find" id="${FIND_SCHEMA_ID}">
${formatFields(FIND_KML_FIELDS)}${extraFields.join('')}</Schema>\n`;
}

/** How the values of a placemark are spelled. */
export interface KmlDataSyntax {
  formatValue(key: string, content: string | number): string;
  wrapValues(schemaId: string, values: string): string;
}

/** GDAL, and so QGIS, gives each column the type that its Schema declares. */
export const TYPED_DATA_SYNTAX: KmlDataSyntax = {
  formatValue: (key, content) => `<SimpleData name="${key}">${content}</SimpleData>`,
  wrapValues: (schemaId, values) =>
    `<ExtendedData><SchemaData schemaUrl="#${schemaId}">${values}</SchemaData></ExtendedData>`,
};

/** For a KMZ, in which GDAL 3.6 does not find a Schema and would show no SimpleData at all. */
export const UNTYPED_DATA_SYNTAX: KmlDataSyntax = {
  formatValue: (key, content) => `<Data name="${key}"><value>${content}</value></Data>`,
  wrapValues: (_schemaId, values) => `<ExtendedData>${values}</ExtendedData>`,
};

function formatValue(syntax: KmlDataSyntax, key: string, value: KmlValue): string {
  if (value === null) return '';
  return syntax.formatValue(key, typeof value === 'string' ? escapeXml(value) : Number(value));
}

/** `track` holds only numbers and timestamps, so its long lists are not escaped. */
export function formatTransectData(
  syntax: KmlDataSyntax,
  transect: Transect,
  track: TrackData | null,
): string {
  let values = '';
  for (const { key } of TRANSECT_KML_FIELDS) values += formatValue(syntax, key, transect[key]);
  if (track) for (const key of TRACK_KML_KEYS) values += syntax.formatValue(key, track[key]);
  return syntax.wrapValues(TRANSECT_SCHEMA_ID, values);
}

export function formatFindData(
  syntax: KmlDataSyntax,
  find: Find,
  extraData: FindExtraData,
): string {
  let values = '';
  for (const { key } of FIND_KML_FIELDS) values += formatValue(syntax, key, find[key]);
  for (const key of EXTRA_FIND_KEYS) values += formatValue(syntax, key, extraData[key]);
  return syntax.wrapValues(FIND_SCHEMA_ID, values);
}
