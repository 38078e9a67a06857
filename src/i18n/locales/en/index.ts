import backupTexts from './backup.json';
import commonTexts from './common.json';
import exportTexts from './export.json';
import fieldsTexts from './fields.json';
import findTexts from './find.json';
import importTexts from './import.json';
import mapTexts from './map.json';
import recordingTexts from './recording.json';
import reviewTexts from './review.json';
import settingsTexts from './settings.json';
import transectTexts from './transect.json';
import transferTexts from './transfer.json';

export const ENGLISH = {
  backup: backupTexts,
  common: commonTexts,
  export: exportTexts,
  fields: fieldsTexts,
  find: findTexts,
  import: importTexts,
  map: mapTexts,
  recording: recordingTexts,
  review: reviewTexts,
  settings: settingsTexts,
  transect: transectTexts,
  transfer: transferTexts,
};
