import { z } from 'zod';

import { sanitizeOptionalText, sanitizeText } from './text';
import { conditionsSchema, transectSchema, type Conditions, type Transect } from './transect';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Accepts a decimal comma and a typographic minus. Returns null for blank text, NaN for other text. */
function parseOptionalNumber(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

const numberText = z.string().transform(parseOptionalNumber);
const optionalText = z.string().transform(sanitizeOptionalText);

/** Converts the typed values of a transect's editable fields to the stored ones. */
export const transectFormSchema = conditionsSchema.extend({
  name: z.string().transform(sanitizeText).pipe(transectSchema.shape.name),
  observer: optionalText,
  notes: optionalText,
  observerCount: numberText.pipe(conditionsSchema.shape.observerCount),
  airTemperatureC: numberText.pipe(conditionsSchema.shape.airTemperatureC),
  waterTemperatureC: numberText.pipe(conditionsSchema.shape.waterTemperatureC),
});

export type TransectFormValues = z.input<typeof transectFormSchema>;

/** The fields of a transect that the user can edit. */
export type TransectDetails = Pick<Transect, 'name' | 'observer' | 'notes'> & Conditions;

export function toTransectFormValues(
  details: TransectDetails,
  decimalSeparator = '.',
): TransectFormValues {
  const toText = (value: number | null): string =>
    value === null ? '' : String(value).replace('.', decimalSeparator);
  return {
    name: details.name,
    observer: details.observer ?? '',
    notes: details.notes ?? '',
    protocol: details.protocol,
    observerCount: toText(details.observerCount),
    airTemperatureC: toText(details.airTemperatureC),
    waterTemperatureC: toText(details.waterTemperatureC),
    cloud: details.cloud,
    wind: details.wind,
    rain: details.rain,
    isCompleteList: details.isCompleteList,
  };
}
