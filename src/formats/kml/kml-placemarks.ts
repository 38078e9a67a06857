import { getSpeciesIconName } from '@/constants/species-icons';
import type { Find } from '@/domain/find';
import { getMgrsSquare } from '@/domain/mgrs';
import type { Photo } from '@/domain/photo';
import { getLocalName, getScientificName } from '@/domain/taxon';
import type { Transect } from '@/domain/transect';

import type { DocumentInfo } from '../export-source';
import { getFindTitle } from '../field-labels';
import { formatTextElement } from '../xml-text';
import { createFindBalloonFormatter, createTransectBalloonFormatter } from './kml-balloons';
import { formatFindData, formatTransectData, type KmlDataSyntax } from './kml-data';
import { kmlPhotoSchema } from './kml-keys';
import { TRANSECT_STYLE_ID } from './kml-styles';
import { formatKmlPosition, type KmlTrack } from './kml-track';

const PHOTO_KEYS = kmlPhotoSchema.keyof().options;

interface PlacemarkFormatter {
  formatTransect(transect: Transect, track: KmlTrack | null): string;
  formatFind(find: Find, photos: readonly Photo[]): string;
}

/** The empty Snippet keeps the balloon's text out of Google Earth's list of places. */
function formatPlacemark(name: string, balloon: string, otherChildren: string): string {
  return `<Placemark>${formatTextElement('name', name)}<Snippet/><description><![CDATA[${balloon}]]></description>${otherChildren}</Placemark>\n`;
}

export function createPlacemarkFormatter(
  info: DocumentInfo,
  syntax: KmlDataSyntax,
): PlacemarkFormatter {
  const { locale, t } = info;
  const formatTransectBalloon = createTransectBalloonFormatter(info);
  const formatFindBalloon = createFindBalloonFormatter(t);
  const unknownSpeciesName = t('fields.unknownSpecies');
  return {
    formatTransect(transect, track) {
      const data = formatTransectData(syntax, transect, track?.data ?? null);
      return formatPlacemark(
        transect.name,
        formatTransectBalloon(transect),
        `<styleUrl>#${TRANSECT_STYLE_ID}</styleUrl>${data}${track?.geometry ?? ''}`,
      );
    },
    formatFind(find, photos) {
      const extraData = {
        scientificName: getScientificName(find),
        localName: getLocalName(find.speciesId, locale) ?? unknownSpeciesName,
        mgrsSquare: getMgrsSquare(find),
        photos: photos.length > 0 ? JSON.stringify(photos, PHOTO_KEYS) : null,
      };
      return formatPlacemark(
        getFindTitle(find, unknownSpeciesName),
        formatFindBalloon(find, extraData, photos),
        `<TimeStamp><when>${find.observedAt}</when></TimeStamp>` +
          `<styleUrl>#${getSpeciesIconName(find.speciesId)}</styleUrl>` +
          formatFindData(syntax, find, extraData) +
          `<Point><coordinates>${formatKmlPosition(find)}</coordinates></Point>`,
      );
    },
  };
}
