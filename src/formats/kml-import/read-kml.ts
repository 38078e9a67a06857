import type { RecordGroup } from '@/domain/import-report';
import { createPhaseMonitor, type TaskMonitor } from '@/domain/task-monitor';

import { createContentIdFactory } from './content-id';
import { addForeignFinds, addForeignTransect } from './foreign-records';
import {
  addHerpFinds,
  addHerpTransect,
  HERP_RECORDS_KEY,
  isHerpPath,
  isHerpRecords,
} from './herp-tracker';
import type { ForeignContext } from './new-records';
import { outlineKml } from './outline';
import { indexValues, isOwnFind, isOwnTransect } from './own-fields';
import { addOwnFind, addOwnTransect } from './own-records';
import type { Container, Placemark } from './placemark';
import { parsePlacemarkBatches } from './placemark-batches';
import { collectRecord, type ImportEnvironment, type RecordSet } from './records';

const OUTLINE_FRACTION = 0.1;

export interface KmlContent {
  groups: Record<RecordGroup, RecordSet>;
  /** Polygons, models, overlays, network links and placemarks without a geometry. */
  skippedCount: number;
}

interface ReaderState extends KmlContent {
  herpDocument?: Container;
  /** Herp Tracker's route, or an ordinary line. Which one is known only at the end of the file. */
  pathPlacemark?: Placemark;
}

/** Returns the validated records of `xml`. Throws an `AppError` if it is not well-formed KML. */
export async function readKml(
  xml: string,
  environment: ImportEnvironment,
  monitor: TaskMonitor,
): Promise<KmlContent> {
  const outline = await outlineKml(xml, createPhaseMonitor(monitor, 0, OUTLINE_FRACTION));
  const parseMonitor = createPhaseMonitor(monitor, OUTLINE_FRACTION, 1);
  const context: ForeignContext = { ...environment, createId: createContentIdFactory() };
  const groups = {
    own: createRecordSet(),
    herpTracker: createRecordSet(),
    points: createRecordSet(),
    lines: createRecordSet(),
  };
  const state: ReaderState = { groups, skippedCount: outline.skippedFeatureCount };

  let placemarkCount = 0;
  for (const batch of parsePlacemarkBatches(xml, outline.placemarks)) {
    for (const placemark of batch) addPlacemark(state, placemark, context);
    placemarkCount += batch.length;
    await parseMonitor.reachCheckpoint(placemarkCount / outline.placemarks.length);
  }

  const { herpDocument, pathPlacemark, skippedCount } = state;
  if (herpDocument) addHerpTransect(groups.herpTracker, herpDocument, pathPlacemark, context);
  else if (pathPlacemark) addForeignTransect(groups.lines, pathPlacemark, context);
  return { groups, skippedCount };
}

function createRecordSet(): RecordSet {
  return { transects: [], finds: [], problems: [] };
}

function addPlacemark(state: ReaderState, placemark: Placemark, context: ForeignContext): void {
  const { own, herpTracker } = state.groups;
  const values = indexValues(placemark.data);
  const herpRecords = values.get(HERP_RECORDS_KEY);
  if (isOwnFind(values)) {
    collectRecord(own, placemark.label, () => addOwnFind(own, placemark, values));
  } else if (isOwnTransect(values)) {
    collectRecord(own, placemark.label, () => addOwnTransect(own, placemark, values));
  } else if (isHerpRecords(herpRecords)) {
    state.herpDocument ??= placemark.container;
    addHerpFinds(herpTracker, placemark, herpRecords, context);
  } else {
    addForeignPlacemark(state, placemark, context);
  }
}

function addForeignPlacemark(
  state: ReaderState,
  placemark: Placemark,
  context: ForeignContext,
): void {
  const { points, lines, otherGeometryCount } = placemark;
  if (points.length > 0) addForeignFinds(state.groups.points, placemark, context);
  if (!state.pathPlacemark && isHerpPath(placemark)) state.pathPlacemark = placemark;
  else if (lines.length > 0) addForeignTransect(state.groups.lines, placemark, context);
  if (otherGeometryCount > 0 || points.length + lines.length === 0) state.skippedCount += 1;
}
