/** The HTML that Google Earth shows for a placemark. It never contains "]]>", so CDATA can hold it. */
import type { TFunction } from 'i18next';

import { CONDITION_ENUMS, FIND_ENUMS } from '@/domain/enums';
import type { Find } from '@/domain/find';
import { getPhotoPath, type Photo } from '@/domain/photo';
import { getDatePart, toEpochMs, type Timestamp } from '@/domain/timestamp';
import { getActiveDurationMs, type Transect } from '@/domain/transect';
import { getEnumLabel, type EnumName } from '@/i18n/enum-labels';
import { FORMATTERS } from '@/i18n/formatters';

import type { DocumentInfo } from '../export-source';
import type { FieldName } from '../field-labels';
import { escapeXml } from '../xml-text';

const BALLOON_WIDTH_PX = 360;
const TABLE_START = `<table width="${BALLOON_WIDTH_PX}">`;

interface FindNames {
  scientificName: string | null;
  localName: string;
  mgrsSquare: string | null;
}

/** Google Earth substitutes "$[key]" in a balloon, so the dollar sign is escaped too. */
function escapeHtml(text: string): string {
  return escapeXml(text).replaceAll('$', '&#36;').replaceAll('\n', '<br>');
}

/** The screens' date formatter would take longer than the rest of a placemark. */
function formatLocalTime(timestamp: Timestamp): string {
  return `${getDatePart(timestamp)} ${timestamp.slice(11, 16)}`;
}

function formatNotes(notes: string | null): string {
  return notes === null ? '' : `<p>${escapeHtml(notes)}</p>`;
}

function formatPhoto({ id }: Photo): string {
  return `<p><img src="${getPhotoPath(id)}" width="${BALLOON_WIDTH_PX}"></p>`;
}

/** Returns a function that formats a table row, or nothing for a null value. */
function createRowFormatter(
  t: TFunction,
  name: FieldName,
): (html: string | number | null) => string {
  const rowStart = `<tr><td>${t(`fields.label.${name}`)}</td><td><b>`;
  return (html) => (html === null ? '' : `${rowStart}${html}</b></td></tr>`);
}

/** Translates each enum value once, since a translation costs more than a whole placemark. */
function createEnumRowsFormatter<Name extends EnumName>(
  t: TFunction,
  enums: Record<Name, readonly string[]>,
): (record: Record<Name, string | null>) => string {
  const fields = (Object.keys(enums) as Name[]).map((name) => {
    const formatRow = createRowFormatter(t, name);
    const rows = enums[name].map((code) => [code, formatRow(getEnumLabel(t, name, code))] as const);
    return { name, rowsByCode: new Map<string | null, string>(rows) };
  });
  return (record) => fields.map(({ name, rowsByCode }) => rowsByCode.get(record[name])).join('');
}

export function createFindBalloonFormatter(
  t: TFunction,
): (find: Find, names: FindNames, photos: readonly Photo[]) => string {
  const formatTimeRow = createRowFormatter(t, 'observedAt');
  const formatAbundanceRow = createRowFormatter(t, 'abundance');
  const formatEnumRows = createEnumRowsFormatter(t, FIND_ENUMS);
  const formatAltitudeRow = createRowFormatter(t, 'altitudeM');
  const formatAccuracyRow = createRowFormatter(t, 'accuracyM');
  const formatSquareRow = createRowFormatter(t, 'mgrsSquare');
  return (find, { scientificName, localName, mgrsSquare }, photos) => {
    const subtitle = scientificName === null ? '' : `<br><i>${scientificName}</i>`;
    const rows =
      formatTimeRow(formatLocalTime(find.observedAt)) +
      formatAbundanceRow(find.abundance) +
      formatEnumRows(find) +
      formatAltitudeRow(find.altitudeM === null ? null : `${Math.round(find.altitudeM)} m`) +
      formatAccuracyRow(find.accuracyM === null ? null : `±${Math.ceil(find.accuracyM)} m`) +
      formatSquareRow(mgrsSquare);
    return `<h3>${localName}${subtitle}</h3>${TABLE_START}${rows}</table>${formatNotes(find.notes)}${photos.map(formatPhoto).join('')}`;
  };
}

export function createTransectBalloonFormatter({
  createdAt,
  locale,
  t,
}: DocumentInfo): (transect: Transect) => string {
  const { formatDuration, formatKilometers } = FORMATTERS[locale];
  const formatObserverRow = createRowFormatter(t, 'observer');
  const formatStartRow = createRowFormatter(t, 'startedAt');
  const formatEndRow = createRowFormatter(t, 'endedAt');
  const formatLengthRow = createRowFormatter(t, 'distanceM');
  const formatDurationRow = createRowFormatter(t, 'activeDurationMs');
  const formatEnumRows = createEnumRowsFormatter(t, CONDITION_ENUMS);
  return (transect) => {
    const durationMs = getActiveDurationMs(transect, toEpochMs(createdAt));
    const rows =
      formatObserverRow(transect.observer && escapeHtml(transect.observer)) +
      formatStartRow(formatLocalTime(transect.startedAt)) +
      formatEndRow(transect.endedAt && formatLocalTime(transect.endedAt)) +
      formatLengthRow(formatKilometers(transect.distanceM)) +
      formatDurationRow(durationMs === null ? null : formatDuration(durationMs)) +
      formatEnumRows(transect);
    return `<h3>${escapeHtml(transect.name)}</h3>${TABLE_START}${rows}</table>${formatNotes(transect.notes)}`;
  };
}
