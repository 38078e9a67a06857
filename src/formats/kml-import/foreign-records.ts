/** Reads placemarks of any other producer: a Point is a find, and a line or track a transect. */
import { readPoint } from './coordinates';
import {
  getMeasuredAltitudeM,
  hasRelativeAltitude,
  listPointTimes,
  measureActiveDurationMs,
  readForeignSegments,
} from './foreign-track';
import { convertHtmlToText, listLinkTargets } from './html-text';
import { parseKmlTime } from './kml-time';
import {
  createFind,
  createPhotos,
  createTransect,
  joinNotes,
  resolveTime,
  type ForeignContext,
  type ResolvedTime,
} from './new-records';
import type { Placemark } from './placemark';
import { abbreviateText, collectRecord, InvalidValueError, type RecordSet } from './records';

/** Each point of a MultiGeometry repeats the placemark's text, so a small file can fill memory. */
const MAX_REPEATED_TEXT_LENGTH = 10_000_000;

const IMAGE_EXTENSION_PATTERN = /\.(?:jpe?g|png|webp|heic)$/i;
const URL_SCHEME_PATTERN = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i;

export function addForeignFinds(
  records: RecordSet,
  placemark: Placemark,
  context: ForeignContext,
): void {
  const { label, time, points } = placemark;
  const content = describePlacemark(placemark);
  const textLength = Math.max(content.length, placemark.description.length);
  if (textLength * (points.length - 1) > MAX_REPEATED_TEXT_LENGTH) {
    const value = abbreviateText(content);
    records.problems.push({ kind: 'invalidValue', placemark: label, field: 'notes', value });
    return;
  }
  const references = listImageReferences(placemark);
  for (const point of points) {
    collectRecord(records, label, () => {
      const position = readPoint(point);
      const { lat, lon } = position;
      const timeText = time.begin || time.end;
      const { timestamp, notes } = resolvePlacemarkTime(records, placemark, timeText, context);
      const fields = {
        id: context.createId('point', lon, lat, timeText, content),
        observedAt: timestamp,
        lat,
        lon,
        altitudeM: getMeasuredAltitudeM(position, hasRelativeAltitude(point)),
        notes: joinNotes([content, ...notes]),
      };
      const find = createFind(fields, context.importedAt);
      records.finds.push({ find, photos: createPhotos(find, references), placemark: label });
    });
  }
}

export function addForeignTransect(
  records: RecordSet,
  placemark: Placemark,
  context: ForeignContext,
): void {
  const { label, time, container, lines } = placemark;
  collectRecord(records, label, () => {
    const segments = readForeignSegments(lines, context);
    const points = segments.flat();
    if (points.length === 0) throw new InvalidValueError('coordinates', '');
    const pointTimes = listPointTimes(points);
    const startText = pointTimes[0] ?? (time.begin || time.end);
    const start = resolvePlacemarkTime(records, placemark, startText, context);
    const content = describePlacemark(placemark);
    const path = points.map(({ lon, lat }) => `${lon},${lat}`).join(' ');
    // The instant, since the offset of `startText` can depend on the device's time zone.
    const startKey = pointTimes[0] ? Date.parse(pointTimes[0]) : startText;
    const fields = {
      id: context.createId('line', startKey, content, path),
      name: label.name || container.name,
      notes: joinNotes([content, ...start.notes]),
      startedAt: start.timestamp,
      endedAt: pointTimes.at(-1) ?? parseKmlTime(time.end, context)?.timestamp ?? null,
      activeDurationMs: measureActiveDurationMs(segments),
    };
    records.transects.push(createTransect(fields, segments, context));
  });
}

function resolvePlacemarkTime(
  records: RecordSet,
  { label }: Placemark,
  text: string,
  context: ForeignContext,
): ResolvedTime {
  const time = resolveTime(text, context);
  if (time.isUnreadable) {
    records.problems.push({
      kind: 'unreadableTime',
      placemark: label,
      value: abbreviateText(text),
    });
  }
  return time;
}

/** Returns the name, the description and the data as plain text. */
function describePlacemark({ label, description, data }: Placemark): string {
  const lines = [label.name, convertHtmlToText(description)];
  for (const { key, displayName, value } of data) {
    if (value === '') continue;
    const name = displayName === '' ? key : convertHtmlToText(displayName);
    lines.push(`${name}: ${value.includes('<') ? convertHtmlToText(value) : value}`);
  }
  return lines.filter(Boolean).join('\n');
}

/** Returns the local images that the description shows or links, and that data values name. */
function listImageReferences({ description, data }: Placemark): string[] {
  const targets = listLinkTargets(description).concat(
    data.flatMap(({ value }) => (value.includes('<') ? listLinkTargets(value) : value)),
  );
  return targets.filter(
    (target) => IMAGE_EXTENSION_PATTERN.test(target) && !URL_SCHEME_PATTERN.test(target),
  );
}
