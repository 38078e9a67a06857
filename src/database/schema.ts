import {
  APPEARANCES,
  CONDITION_ENUMS,
  FIND_ENUMS,
  IDENTIFICATIONS,
  LANGUAGES,
  SERBIAN_SCRIPTS,
  TRANSECT_SOURCES,
  TRANSECT_STATUSES,
} from '@/domain/enums';
import { MAX_ABUNDANCE, MIN_ABUNDANCE } from '@/domain/find';
import { MAX_GPS_INTERVAL_S, MIN_GPS_INTERVAL_S } from '@/domain/settings';
import { MAX_TRANSECT_NAME_LENGTH } from '@/domain/transect';

function defineEnumColumns(enums: Record<string, readonly string[]>, constraint = ''): string {
  return Object.entries(enums)
    .map(([name, values]) => {
      const literals = values.map((value) => `'${value}'`).join(', ');
      return `${name} TEXT ${constraint} CHECK (${name} IN (${literals}))`;
    })
    .join(',\n');
}

/** Timestamps carry different UTC offsets, so rows are sorted by this derived instant. */
function defineEpochColumn(timestampColumn: string): string {
  return `${timestampColumn}Ms INTEGER NOT NULL GENERATED ALWAYS AS
    (CAST(round(unixepoch(${timestampColumn}, 'subsec') * 1000) AS INTEGER)) STORED`;
}

/** Columns are named as the domain's fields. `searchText` and `routePreview` are derived. */
export const SCHEMA_VERSION_1 = `
CREATE TABLE transects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND ${MAX_TRANSECT_NAME_LENGTH}),
  observer TEXT,
  notes TEXT,
  ${defineEnumColumns({ status: TRANSECT_STATUSES, source: TRANSECT_SOURCES }, 'NOT NULL')},
  startedAt TEXT NOT NULL,
  ${defineEpochColumn('startedAt')},
  endedAt TEXT,
  distanceM REAL NOT NULL CHECK (distanceM >= 0),
  activeDurationMs INTEGER CHECK (activeDurationMs >= 0),
  resumedAt TEXT CHECK ((resumedAt IS NOT NULL) = (status = 'active')),
  routeId TEXT NOT NULL,
  ${defineEnumColumns(CONDITION_ENUMS)},
  observerCount INTEGER CHECK (observerCount >= 1),
  airTemperatureC REAL,
  waterTemperatureC REAL,
  isCompleteList INTEGER NOT NULL CHECK (isCompleteList IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  searchText TEXT NOT NULL,
  routePreview TEXT NOT NULL DEFAULT '[]',
  -- The recorder's state: a gap in the recording that the user has not yet answered.
  interruptionMs INTEGER NOT NULL DEFAULT 0 CHECK (interruptionMs >= 0),
  interruptionEndMs INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE UNIQUE INDEX transectsSingleOpen ON transects ((1)) WHERE status != 'finished';
CREATE INDEX transectsByStart ON transects (startedAtMs, id);
CREATE INDEX transectsByRoute ON transects (routeId, startedAtMs);

CREATE TABLE trackPoints (
  id INTEGER PRIMARY KEY,
  transectId TEXT NOT NULL REFERENCES transects (id) ON DELETE CASCADE,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
  altitudeM REAL,
  accuracyM REAL,
  recordedAt TEXT,
  segment INTEGER NOT NULL CHECK (segment >= 0)
) STRICT;
CREATE INDEX trackPointsByTransect ON trackPoints (transectId);

CREATE TABLE finds (
  id TEXT PRIMARY KEY,
  transectId TEXT REFERENCES transects (id) ON DELETE CASCADE,
  speciesId TEXT NOT NULL,
  ${defineEnumColumns({ identification: IDENTIFICATIONS, ...FIND_ENUMS }, 'NOT NULL')},
  abundance INTEGER NOT NULL CHECK (abundance BETWEEN ${MIN_ABUNDANCE} AND ${MAX_ABUNDANCE}),
  observedAt TEXT NOT NULL,
  ${defineEpochColumn('observedAt')},
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
  altitudeM REAL,
  accuracyM REAL,
  notes TEXT,
  createdAt TEXT NOT NULL,
  ${defineEpochColumn('createdAt')},
  updatedAt TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
-- Covers the search's columns, so that a search reads only the rows that match.
CREATE INDEX findsByTime ON finds (observedAtMs, id, speciesId, transectId, searchText);
CREATE INDEX findsByCreation ON finds (createdAtMs);
CREATE INDEX findsByTransect ON finds (transectId, observedAtMs, id);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  findId TEXT NOT NULL REFERENCES finds (id) ON DELETE CASCADE,
  fileUri TEXT NOT NULL,
  galleryAssetId TEXT,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  takenAt TEXT NOT NULL
) STRICT;
CREATE INDEX photosByFind ON photos (findId);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY DEFAULT 1 CHECK (id = 1),
  ${defineEnumColumns({ language: LANGUAGES, serbianScript: SERBIAN_SCRIPTS, appearance: APPEARANCES }, 'NOT NULL')},
  defaultObserver TEXT,
  gpsIntervalS INTEGER NOT NULL
    CHECK (gpsIntervalS BETWEEN ${MIN_GPS_INTERVAL_S} AND ${MAX_GPS_INTERVAL_S}),
  copyToGallery INTEGER NOT NULL CHECK (copyToGallery IN (0, 1))
) STRICT;
`;
