import { getPhotoFileName, type Photo } from '@/domain/photo';
import { getLocalName, getScientificName, UNKNOWN_SPECIES_ID } from '@/domain/taxon';
import type { FileWriter } from '@/services/files';

import { listFindGroups, writeText, type DocumentInfo, type ExportSource } from '../export-source';
import { getColumnLabel } from '../field-labels';
import { CSV_LINE_END, formatTextCell } from './csv-text';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMN_NAMES = [
  'transect',
  'scientificName',
  'localName',
  'stage',
  'sex',
  'dataType',
  'method',
  'habitat',
  'waterBody',
  'abundance',
  'observedAt',
  'lat',
  'lon',
  'altitudeM',
  'accuracyM',
  'notes',
  'photos',
] as const;

interface CsvDialect {
  delimiter: string;
  formatNumber: (value: number | null) => string | number | null;
}

const COMMA_DIALECT: CsvDialect = { delimiter: ',', formatNumber: (value) => value };
const SEMICOLON_DIALECT: CsvDialect = {
  delimiter: ';',
  formatNumber: (value) => (value === null ? null : String(value).replace('.', ',')),
};

function formatPhotoNames(photos: readonly Photo[] | undefined): string | undefined {
  return photos?.map((photo) => getPhotoFileName(photo.id)).join(' | ');
}

/** Writes one row per find. Codes, ids, timestamps and numbers never need quotes. */
export async function writeCsv(
  source: ExportSource,
  { locale, t }: DocumentInfo,
  writer: FileWriter,
  useSemicolons: boolean,
): Promise<void> {
  const { delimiter, formatNumber } = useSemicolons ? SEMICOLON_DIALECT : COMMA_DIALECT;
  const unknownSpeciesName = t('fields.unknownSpecies');
  const headerCells = COLUMN_NAMES.map((name) => formatTextCell(getColumnLabel(t, name)));
  writeText(writer, BYTE_ORDER_MARK + headerCells.join(delimiter) + CSV_LINE_END);

  for (const transect of listFindGroups(source)) {
    const transectCell = formatTextCell(transect?.name ?? null);
    for await (const { finds, photosByFindId } of source.readFindPages(transect)) {
      const rows = finds.map((find) =>
        [
          transectCell,
          getScientificName(find) ?? UNKNOWN_SPECIES_ID,
          formatTextCell(getLocalName(find.speciesId, locale) ?? unknownSpeciesName),
          find.stage,
          find.sex,
          find.dataType,
          find.method,
          find.habitat,
          find.waterBody,
          find.abundance,
          find.observedAt,
          formatNumber(find.lat),
          formatNumber(find.lon),
          formatNumber(find.altitudeM),
          formatNumber(find.accuracyM),
          formatTextCell(find.notes),
          formatPhotoNames(photosByFindId.get(find.id)),
        ].join(delimiter),
      );
      writeText(writer, rows.join(CSV_LINE_END) + CSV_LINE_END);
    }
  }
}
