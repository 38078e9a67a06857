import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import packageJson from './package.json';

const APP_ID = 'app.bombina.survey';
const BACKGROUND_COLORS = { light: '#FAF6EC', dark: '#13100A' };

const FILE_TYPES = [
  {
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    typeIdentifier: 'com.google.earth.kml',
    parentTypeIdentifier: 'public.xml',
  },
  {
    extension: 'kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    typeIdentifier: 'com.google.earth.kmz',
    parentTypeIdentifier: 'public.data',
  },
];

const permissionTexts = englishTexts.ios;

const config: ExpoConfig = {
  name: 'Bombina',
  slug: 'bombina',
  scheme: 'bombina',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLORS.light,
  icon: './assets/images/icon.png',
  locales: {
    en: './assets/locales/en.json',
    sr: './assets/locales/sr.json',
    'sr-Latn': './assets/locales/sr-Latn.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The system then hands over a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: FILE_TYPES.map(({ extension, typeIdentifier }) => ({
        CFBundleTypeName: extension.toUpperCase(),
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [typeIdentifier],
      })),
      UTImportedTypeDeclarations: FILE_TYPES.map((fileType) => ({
        UTTypeIdentifier: fileType.typeIdentifier,
        UTTypeDescription: fileType.extension.toUpperCase(),
        UTTypeConformsTo: [fileType.parentTypeIdentifier],
        UTTypeTagSpecification: {
          'public.filename-extension': [fileType.extension],
          'public.mime-type': [fileType.mimeType],
        },
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/images/adaptive-icon-background.png',
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    permissions: [
      // The location task runs as a persisted job. Without this, the first fix crashes the app.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // A content URI need not end with the file's name, so only the MIME type can match.
        data: FILE_TYPES.map(({ mimeType }) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    'expo-router',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        // A recording starts in the foreground, so "Always" access is never requested.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      },
    ],
    './plugins/with-android-backup-exclusion',
    './plugins/with-ios-backup-exclusion',
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
