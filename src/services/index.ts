import type { ComponentType } from 'react';

import type { DatabaseService } from './database';
import type { DocumentService, FileService } from './files';
import type { LocationService } from './location';
import type { TileMapViewProps } from './map-view';
import type { PhotoService } from './photos';
import type { Clock, Haptics, KeyValueStore, SystemService } from './system';

/** Everything that the app needs from the device. `src/platform` implements it for the phone. */
export interface Services {
  database: DatabaseService;
  keyValueStore: KeyValueStore;
  location: LocationService;
  photos: PhotoService;
  files: FileService;
  documents: DocumentService;
  clock: Clock;
  haptics: Haptics;
  system: SystemService;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Null in a build without a map key. */
  TileMapView: ComponentType<TileMapViewProps> | null;
}
