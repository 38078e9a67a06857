import { z } from 'zod';

import { APPEARANCES, LANGUAGES, SERBIAN_SCRIPTS } from './enums';

export const MIN_GPS_INTERVAL_S = 1;
export const MAX_GPS_INTERVAL_S = 30;

/** The one declaration of the settings. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  serbianScript: z.enum(SERBIAN_SCRIPTS),
  defaultObserver: z.string().nullable(),
  gpsIntervalS: z.int().min(MIN_GPS_INTERVAL_S).max(MAX_GPS_INTERVAL_S),
  copyToGallery: z.boolean(),
  appearance: z.enum(APPEARANCES),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_FIELD_NAMES = settingsSchema.keyof().options;

export type Locale = 'en' | 'sr-Cyrl' | 'sr-Latn';

export function getLocale({ language, serbianScript }: Settings): Locale {
  if (language === 'en') return 'en';
  return serbianScript === 'latin' ? 'sr-Latn' : 'sr-Cyrl';
}

/** Returns the settings of a first launch. `languageTags` are the device's, in preference order. */
export function createDefaultSettings(languageTags: readonly string[]): Settings {
  const languageTag = languageTags.find((tag) => /^(sr|en)\b/.test(tag)) ?? 'en';
  return {
    language: languageTag.startsWith('sr') ? 'sr' : 'en',
    serbianScript: languageTag.includes('Latn') ? 'latin' : 'cyrillic',
    defaultObserver: null,
    gpsIntervalS: 5,
    copyToGallery: true,
    appearance: 'system',
  };
}
