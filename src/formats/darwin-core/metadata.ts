import { getDatePart } from '@/domain/timestamp';

import type { DocumentInfo, ExportSource } from '../export-source';
import { formatTextElement, XML_DECLARATION } from '../xml-text';
import { formatTableDescriptor } from './darwin-core-table';
import { EVENT_TABLE } from './events';
import { GENERALIZATION_NOTICE } from './location-terms';
import { OCCURRENCE_TABLE } from './occurrences';

export const DESCRIPTOR_FILE_NAME = 'meta.xml';
export const EML_FILE_NAME = 'eml.xml';

const ABSTRACT =
  'Amphibians and reptiles recorded with Bombina. Each survey of a transect is a sampling event, ' +
  'also when nothing was found. Each incidental find is an event of its own.';

/** Returns meta.xml. */
export function formatDescriptor(): string {
  return `${XML_DECLARATION}<archive xmlns="http://rs.tdwg.org/dwc/text/" metadata="${EML_FILE_NAME}">
${formatTableDescriptor(EVENT_TABLE, 'core')}
${formatTableDescriptor(OCCURRENCE_TABLE, 'extension')}
</archive>
`;
}

/** An observer is one free-text field, which EML holds as a surname. */
function formatParties(tagName: string, observers: readonly string[]): string {
  const names = observers.map(
    (observer) => `<individualName>${formatTextElement('surName', observer)}</individualName>`,
  );
  return (names.length > 0 ? names : ['<positionName>Field surveyor</positionName>'])
    .map((name) => `<${tagName}>${name}</${tagName}>`)
    .join('\n    ');
}

/** Returns eml.xml in GBIF's profile. The licence is left for the publisher to choose. */
export function formatEml(source: ExportSource, info: DocumentInfo, packageId: string): string {
  const observers = [...new Set(source.transects.flatMap(({ observer }) => observer ?? []))];
  const paragraphs = source.isGeneralized
    ? [ABSTRACT, GENERALIZATION_NOTICE.dataGeneralizations]
    : [ABSTRACT];
  return `${XML_DECLARATION}<eml:eml xmlns:eml="https://eml.ecoinformatics.org/eml-2.2.0" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="https://eml.ecoinformatics.org/eml-2.2.0 https://rs.gbif.org/schema/eml-gbif-profile/1.3/eml.xsd" packageId="${packageId}" system="http://gbif.org" scope="system" xml:lang="eng">
  <dataset>
    ${formatTextElement('title', info.title)}
    ${formatParties('creator', observers)}
    <pubDate>${getDatePart(info.createdAt)}</pubDate>
    <language>eng</language>
    <abstract>${paragraphs.map((text) => formatTextElement('para', text)).join('')}</abstract>
    <keywordSet>
      <keyword>Samplingevent</keyword>
      <keywordThesaurus>GBIF Dataset Type Vocabulary: http://rs.gbif.org/vocabulary/gbif/dataset_type_2015-07-10.xml</keywordThesaurus>
    </keywordSet>
    ${formatParties('contact', observers.slice(0, 1))}
  </dataset>
</eml:eml>
`;
}
