import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '@/services';

import { databaseService } from './database';
import { documentService } from './documents';
import { fileService } from './files';
import { GoogleMapView } from './google-map-view';
import { locationService } from './location';
import { photoService } from './photos';
import { clock, createKeyValueStore, haptics, systemService } from './system';

export function createDeviceServices(): Services {
  // app.config.ts puts the same variables into the native projects.
  const mapKey =
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY
      : process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;
  return {
    database: databaseService,
    keyValueStore: createKeyValueStore(),
    location: locationService,
    photos: photoService,
    files: fileService,
    documents: documentService,
    clock,
    haptics,
    system: systemService,
    generateId: randomUUID,
    TileMapView: mapKey ? GoogleMapView : null,
  };
}
