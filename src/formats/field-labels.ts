import type { TFunction } from 'i18next';

import type { Find } from '@/domain/find';
import { getScientificName } from '@/domain/taxon';
import type { ENGLISH } from '@/i18n/locales/en';

export type FieldName = keyof typeof ENGLISH.fields.label;

const UNITS_BY_FIELD: Partial<Record<FieldName, string>> = {
  altitudeM: 'm',
  accuracyM: 'm',
  distanceM: 'm',
  activeDurationMs: 'ms',
  airTemperatureC: '°C',
  waterTemperatureC: '°C',
};

/** Returns the label of a column of bare values, such as "Altitude (m)". */
export function getColumnLabel(t: TFunction, name: FieldName): string {
  const label = t(`fields.label.${name}`);
  const unit = UNITS_BY_FIELD[name];
  return unit ? `${label} (${unit})` : label;
}

/** Returns a find's label on a map, such as "Rana cf. dalmatina ×3". */
export function getFindTitle(find: Find, unknownSpeciesName: string): string {
  const name = getScientificName(find) ?? unknownSpeciesName;
  return find.abundance === 1 ? name : `${name} ×${find.abundance}`;
}
