import { insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import type { Find } from '@/domain/find';
import type { Photo } from '@/domain/photo';
import { writeRecords } from '@/operations/context';
import type { AppRuntime } from '@/runtime';

import { parseFixRows, replayFixes } from '../fakes/fix-replay';
import { standStill, walk, type WalkOptions } from '../fakes/movement';
import { loadDataset, type DatasetName } from '../sample-data/datasets';
import { loadSampleData } from '../sample-data/load-sample-data';
import { insertSurvey, type Survey } from '../sample-data/survey';
import type { BrowserServices } from './browser-services';
import type { BrowserStorage } from './browser-storage';
import { createDeviceController, type DeviceController } from './device-controller';
import { startSimulator } from './simulator';

/** What the control panel and the browser tests can do to the fake phone. */
export interface PreviewDriver extends DeviceController {
  services: BrowserServices;
  runtime: AppRuntime;
  walk(distanceM: number, options?: WalkOptions): Promise<void>;
  standStill(durationS: number): Promise<void>;
  replayFixes(csvText: string): Promise<void>;
  loadSampleData(): Promise<void>;
  loadDataset(name: DatasetName): Promise<void>;
  /** It writes no photo files, so each photo shows as missing. */
  insertRecords(records: { surveys?: Survey[]; finds?: Find[]; photos?: Photo[] }): Promise<void>;
  saveStorage(): Promise<void>;
}

declare global {
  interface Window {
    previewDriver?: PreviewDriver;
  }
}

/** Translates the file's fixes, since the recorder would reject or count a jump to their origin. */
async function replayFromCurrentPosition(
  services: BrowserServices,
  csvText: string,
): Promise<void> {
  const { backgroundUpdates, position } = services.location;
  if (!backgroundUpdates) throw new Error('Start or resume a transect first.');
  const rows = parseFixRows(csvText);
  const origin = rows[0] ?? position;
  const translatedRows = rows.map((row) => ({
    ...row,
    lat: row.lat - origin.lat + position.lat,
    lon: row.lon - origin.lon + position.lon,
  }));
  await replayFixes(services, translatedRows);
}

export function createPreviewDriver(
  services: BrowserServices,
  runtime: AppRuntime,
  storage: BrowserStorage,
): PreviewDriver {
  const controller = createDeviceController(services);
  const { suspendDuring } = startSimulator(services, controller);
  return {
    ...controller,
    services,
    runtime,
    walk: (distanceM, options) => suspendDuring(() => walk(services, distanceM, options)),
    standStill: (durationS) => suspendDuring(() => standStill(services, durationS)),
    replayFixes: (csvText) => suspendDuring(() => replayFromCurrentPosition(services, csvText)),
    loadSampleData: () => loadSampleData(runtime),
    loadDataset: (name) => loadDataset(runtime, name),
    insertRecords: ({ surveys = [], finds = [], photos = [] }) =>
      writeRecords(runtime, async (connection) => {
        for (const survey of surveys) await insertSurvey(connection, survey);
        await insertFinds(connection, finds);
        await insertPhotos(connection, photos);
      }),
    saveStorage: storage.save,
  };
}
