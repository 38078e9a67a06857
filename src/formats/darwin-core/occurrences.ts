import type { Find } from '@/domain/find';
import type { Locale } from '@/domain/settings';
import { getGenusName, getSpecies } from '@/domain/species';
import { getCountCategory, type CountCategory } from '@/domain/statistics';
import { getLocalName, getScientificName } from '@/domain/taxon';

import type { GridReference } from '../export-source';
import type { DarwinCoreRow, DarwinCoreTable } from './darwin-core-table';
import { getEventId } from './events';
import { LOCATION_TERMS, toLocationRow } from './location-terms';

const OCCURRENCE_TERMS = [
  'eventID',
  'occurrenceID',
  'basisOfRecord',
  'eventDate',
  'scientificName',
  'taxonRank',
  'identificationQualifier',
  'verbatimIdentification',
  'vernacularName',
  'kingdom',
  'order',
  'family',
  'individualCount',
  'occurrenceStatus',
  'lifeStage',
  'sex',
  'vitality',
  'causeOfDeath',
  'habitat',
  'dynamicProperties',
  'recordedBy',
  'occurrenceRemarks',
  'minimumElevationInMeters',
  'maximumElevationInMeters',
  ...LOCATION_TERMS,
] as const;

type OccurrenceTerm = (typeof OCCURRENCE_TERMS)[number];
type OccurrenceRow = DarwinCoreRow<OccurrenceTerm>;

export const OCCURRENCE_TABLE: DarwinCoreTable<OccurrenceTerm> = {
  fileName: 'occurrence.csv',
  className: 'Occurrence',
  terms: OCCURRENCE_TERMS,
};

const KINGDOM = 'Animalia';

const VITALITIES: Record<CountCategory, string> = {
  live: 'alive',
  eggOrLarva: 'alive',
  dead: 'dead',
  exuvia: 'notAssessed',
};

/** Darwin Core keeps "cf." and "sp." out of scientificName. */
function toTaxonRow(find: Find): OccurrenceRow {
  const species = getSpecies(find.speciesId);
  if (!species) return { scientificName: KINGDOM, taxonRank: 'kingdom' };
  const genusName = getGenusName(species);
  const isGenusOnly = find.identification === 'genus';
  const qualifiedName = getScientificName(find);
  return {
    scientificName: isGenusOnly ? genusName : species.scientificName,
    taxonRank: isGenusOnly ? 'genus' : 'species',
    identificationQualifier:
      find.identification === 'certain' ? null : qualifiedName?.slice(genusName.length + 1),
    verbatimIdentification: qualifiedName,
    order: species.order,
    family: species.family,
  };
}

export function toOccurrence(
  find: Find & GridReference,
  observer: string | null,
  locale: Locale,
): OccurrenceRow {
  const { dataType, method, waterBody } = find;
  const elevationM = find.altitudeM === null ? null : Math.round(find.altitudeM);
  return {
    eventID: getEventId(find),
    occurrenceID: find.id,
    basisOfRecord: 'HumanObservation',
    eventDate: find.observedAt,
    ...toTaxonRow(find),
    vernacularName: getLocalName(find.speciesId, locale),
    kingdom: KINGDOM,
    individualCount: find.abundance,
    occurrenceStatus: 'present',
    lifeStage: find.stage === 'unknown' ? null : find.stage,
    sex: find.sex === 'unknown' ? null : find.sex,
    vitality: VITALITIES[getCountCategory(find)],
    causeOfDeath: dataType === 'roadkill' ? 'vehicle collision' : null,
    habitat: find.habitat === 'other' ? null : find.habitat,
    // The term waterBody is for the name of a water body, not for its type.
    dynamicProperties: JSON.stringify({ dataType, method, waterBody }),
    recordedBy: observer,
    occurrenceRemarks: find.notes,
    minimumElevationInMeters: elevationM,
    maximumElevationInMeters: elevationM,
    ...toLocationRow(find),
  };
}
