import { listTransectChoices, type TransectChoice } from '@/database/export-queries';
import { splitSearchTerms } from '@/domain/text';

import type { AppContext } from '../context';

export function loadTransectChoices({ database }: AppContext): Promise<TransectChoice[]> {
  return database.read(listTransectChoices);
}

export function filterTransectChoices(
  choices: readonly TransectChoice[],
  query: string,
): TransectChoice[] {
  const terms = splitSearchTerms(query);
  return choices.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}
