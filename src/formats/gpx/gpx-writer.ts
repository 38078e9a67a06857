import { FIND_ENUM_NAMES, type Find } from '@/domain/find';
import { getSpecies } from '@/domain/species';
import { getLocalName } from '@/domain/taxon';
import { toEpochMs, type Timestamp } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import type { Transect } from '@/domain/transect';
import type { FileWriter } from '@/services/files';

import { listFindGroups, writeText, type DocumentInfo, type ExportSource } from '../export-source';
import { getFindTitle } from '../field-labels';
import { formatTextElement, XML_DECLARATION } from '../xml-text';

/** About one centimetre. GPX numbers are xsd:decimal, which has no exponent notation. */
const DEGREE_DECIMAL_COUNT = 7;

function formatCoordinateAttributes({ lat, lon }: Find | TrackPoint): string {
  const longitude = lon.toFixed(DEGREE_DECIMAL_COUNT);
  // The schema excludes +180°, which is the same meridian as -180°.
  const sign = longitude.startsWith('180') ? '-' : '';
  return `lat="${lat.toFixed(DEGREE_DECIMAL_COUNT)}" lon="${sign}${longitude}"`;
}

function formatElevation(altitudeM: number | null): string {
  return altitudeM === null ? '' : `<ele>${altitudeM.toFixed(2)}</ele>`;
}

/** GPX requires UTC. */
function formatTime(timestamp: Timestamp | null): string {
  return timestamp === null ? '' : `<time>${new Date(toEpochMs(timestamp)).toISOString()}</time>`;
}

function createWaypointFormatter({ locale, t }: DocumentInfo): (find: Find) => string {
  const enumLabels = FIND_ENUM_NAMES.map((name) => ({ name, label: t(`fields.label.${name}`) }));
  const unknownSpeciesName = t('fields.unknownSpecies');
  return (find) => {
    const descriptionLines = [
      getLocalName(find.speciesId, locale) ?? unknownSpeciesName,
      ...enumLabels.map(({ name, label }) => `${label}: ${find[name]}`),
    ];
    const children = [
      formatElevation(find.altitudeM),
      formatTime(find.observedAt),
      formatTextElement('name', getFindTitle(find, unknownSpeciesName)),
      formatTextElement('cmt', find.notes),
      formatTextElement('desc', descriptionLines.join('\n')),
      formatTextElement('type', getSpecies(find.speciesId)?.group ?? null),
    ];
    return `<wpt ${formatCoordinateAttributes(find)}>${children.join('')}</wpt>\n`;
  };
}

async function writeTrack(
  source: ExportSource,
  transect: Transect,
  writer: FileWriter,
): Promise<void> {
  const { name, notes } = transect;
  writeText(writer, `<trk>${formatTextElement('name', name)}${formatTextElement('desc', notes)}\n`);
  let openSegment: number | null = null;
  for await (const points of source.readTrackPages(transect)) {
    let text = '';
    for (const point of points) {
      if (point.segment !== openSegment) {
        text += openSegment === null ? '<trkseg>\n' : '</trkseg>\n<trkseg>\n';
        openSegment = point.segment;
      }
      const children = formatElevation(point.altitudeM) + formatTime(point.recordedAt);
      text += `<trkpt ${formatCoordinateAttributes(point)}>${children}</trkpt>\n`;
    }
    writeText(writer, text);
  }
  writeText(writer, openSegment === null ? '</trk>\n' : '</trkseg>\n</trk>\n');
}

/** Writes GPX 1.1, whose schema puts every waypoint before the first track. */
export async function writeGpx(
  source: ExportSource,
  info: DocumentInfo,
  writer: FileWriter,
): Promise<void> {
  writeText(
    writer,
    `${XML_DECLARATION}<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Bombina">
<metadata>${formatTextElement('name', info.title)}${formatTime(info.createdAt)}</metadata>\n`,
  );
  const formatWaypoint = createWaypointFormatter(info);
  for (const transect of listFindGroups(source)) {
    for await (const { finds } of source.readFindPages(transect)) {
      writeText(writer, finds.map(formatWaypoint).join(''));
    }
  }
  for (const transect of source.transects) await writeTrack(source, transect, writer);
  writeText(writer, '</gpx>\n');
}
