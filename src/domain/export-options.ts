export const EXPORT_FORMATS = ['csv', 'kml', 'kmz', 'gpx', 'dwca'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Only `all` includes incidental finds. */
export type ExportScope = { kind: 'all' } | { kind: 'transects'; transectIds: readonly string[] };

export interface ExportOptions {
  includePhotos: boolean;
  /** Semicolons between cells and decimal commas. */
  useSemicolons: boolean;
  hideExactLocations: boolean;
}

export type ExportOptionName = keyof ExportOptions;

/** The options that each format has, with their defaults. */
const DEFAULT_OPTIONS_BY_FORMAT: Record<ExportFormat, Partial<ExportOptions>> = {
  csv: { hideExactLocations: false, useSemicolons: false },
  kml: {},
  kmz: { includePhotos: true },
  gpx: {},
  dwca: { hideExactLocations: true },
};

/** An option that is absent has the format's default. One that the format lacks is ignored. */
export interface ExportRequest extends Partial<ExportOptions> {
  scope: ExportScope;
  format: ExportFormat;
}

export function listOptionNames(format: ExportFormat): ExportOptionName[] {
  return Object.keys(DEFAULT_OPTIONS_BY_FORMAT[format]) as ExportOptionName[];
}

export function isOptionEnabled(request: ExportRequest, name: ExportOptionName): boolean {
  const defaultValue = DEFAULT_OPTIONS_BY_FORMAT[request.format][name];
  return defaultValue !== undefined && (request[name] ?? defaultValue);
}
