import type { TFunction } from 'i18next';

import type { CONDITION_ENUMS, FIND_ENUMS } from '@/domain/enums';

export type EnumName = keyof typeof FIND_ENUMS | keyof typeof CONDITION_ENUMS;

/** Returns the label of `value`, for code that handles every enum field alike. */
export function getEnumLabel(t: TFunction, name: EnumName, value: string): string {
  const labels: Record<string, string> = t(`fields.${name}`, { returnObjects: true });
  return labels[value] ?? value;
}
