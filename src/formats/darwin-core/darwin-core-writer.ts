import { toEpochMs } from '@/domain/timestamp';
import type { FileWriter } from '@/services/files';

import { listFindGroups, writeText, type DocumentInfo, type ExportSource } from '../export-source';
import { formatHeaderRow, formatRow } from './darwin-core-table';
import {
  createRouteEvents,
  EVENT_TABLE,
  toFootprintRow,
  toIncidentalEvent,
  toSurveyEvent,
  type EventRow,
} from './events';
import { GENERALIZATION_NOTICE } from './location-terms';
import { DESCRIPTOR_FILE_NAME, EML_FILE_NAME, formatDescriptor, formatEml } from './metadata';
import { OCCURRENCE_TABLE, toOccurrence } from './occurrences';
import { readTrackFootprint } from './track-footprint';

export interface DarwinCoreFile {
  name: string;
  write: (writer: FileWriter) => Promise<void> | void;
}

async function writeEvents(
  source: ExportSource,
  info: DocumentInfo,
  writer: FileWriter,
): Promise<void> {
  const notice = source.isGeneralized ? GENERALIZATION_NOTICE : {};
  const formatEvent = (row: EventRow): string => formatRow(EVENT_TABLE, { ...row, ...notice });
  const routeEvents = createRouteEvents(source.transects);
  writeText(
    writer,
    formatHeaderRow(EVENT_TABLE) + [...routeEvents.values()].map(formatEvent).join(''),
  );

  for (const transect of source.transects) {
    const footprint = await readTrackFootprint(source.readTrackPages(transect));
    const event: EventRow = {
      ...toSurveyEvent(transect, toEpochMs(info.createdAt)),
      ...(footprint && toFootprintRow(footprint, source.isGeneralized)),
      parentEventID: routeEvents.get(transect.routeId)?.eventID,
    };
    writeText(writer, formatEvent(event));
  }
  if (!source.hasIncidentalFinds) return;
  for await (const { finds } of source.readFindPages(null)) {
    writeText(writer, finds.map(toIncidentalEvent).map(formatEvent).join(''));
  }
}

async function writeOccurrences(
  source: ExportSource,
  { locale }: DocumentInfo,
  writer: FileWriter,
): Promise<void> {
  const notice = source.isGeneralized ? GENERALIZATION_NOTICE : {};
  writeText(writer, formatHeaderRow(OCCURRENCE_TABLE));
  for (const transect of listFindGroups(source)) {
    const observer = transect?.observer ?? null;
    for await (const { finds } of source.readFindPages(transect)) {
      const rows = finds.map((find) =>
        formatRow(OCCURRENCE_TABLE, { ...toOccurrence(find, observer, locale), ...notice }),
      );
      writeText(writer, rows.join(''));
    }
  }
}

/** Returns the files of a sampling-event archive: an Event core and an Occurrence extension. */
export function listDarwinCoreFiles(
  source: ExportSource,
  info: DocumentInfo,
  packageId: string,
): DarwinCoreFile[] {
  return [
    { name: DESCRIPTOR_FILE_NAME, write: (writer) => writeText(writer, formatDescriptor()) },
    {
      name: EML_FILE_NAME,
      write: (writer) => writeText(writer, formatEml(source, info, packageId)),
    },
    { name: EVENT_TABLE.fileName, write: (writer) => writeEvents(source, info, writer) },
    { name: OCCURRENCE_TABLE.fileName, write: (writer) => writeOccurrences(source, info, writer) },
  ];
}
