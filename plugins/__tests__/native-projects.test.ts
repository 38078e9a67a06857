import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { transliterateToLatin } from '@/domain/serbian-script';

const PROJECT_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let projectDirectory: string;

function readProjectFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readXml(path: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readProjectFile(path));
}

function listPermissions({ isRemoved }: { isRemoved: boolean }) {
  return readXml(MANIFEST_PATH)
    .manifest['uses-permission'].filter(({ node }) => (node === 'remove') === isRemoved)
    .map(({ name }) => name.replace('android.permission.', ''))
    .sort();
}

function readInfoPlist() {
  return readProjectFile('ios/Bombina/Info.plist').replace(/>\s+</g, '><');
}

function listPermissionKeys(text: string) {
  return text.match(/NS\w+UsageDescription/g).sort();
}

// Prebuild only writes text files from Expo's bundled template. It needs no SDK and no network.
beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'bombina-prebuild-'));
  for (const path of PROJECT_INPUTS)
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
      EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
    },
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  test('declares only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the microphone and media-read permissions that libraries would merge in', () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECORD_AUDIO',
      ]),
    );
  });

  test('turns automatic backup off', () => {
    expect(readXml(MANIFEST_PATH).manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the app files from %s', (mode) => {
    const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(rules['data-extraction-rules'][mode].exclude).toContainEqual({
      domain: 'file',
      path: '.',
    });
  });

  test('takes its map key from the environment', () => {
    expect(readXml(MANIFEST_PATH).manifest.application['meta-data']).toContainEqual({
      name: 'com.google.android.geo.API_KEY',
      value: 'android-map-key',
    });
  });

  test.each(['kml+xml', 'kmz'])('opens %s files from other apps', (subtype) => {
    const filters = readXml(MANIFEST_PATH).manifest.application.activity['intent-filter'];
    expect(filters.flatMap(({ data }) => data)).toContainEqual({
      scheme: 'content',
      mimeType: `application/vnd.google-earth.${subtype}`,
    });
  });
});

describe('the iOS project', () => {
  test('receives locations in the background', () => {
    expect(readInfoPlist()).toMatch(
      /<key>UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>location</,
    );
  });

  test('explains only the permissions that the app uses', () => {
    expect(listPermissionKeys(readInfoPlist())).toEqual([
      'NSCameraUsageDescription',
      // Added by expo-dev-client, to find the development server.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  test('has each permission text in Serbian', () => {
    const [englishKeys, serbianKeys] = ['en', 'sr'].map((locale) =>
      listPermissionKeys(
        readProjectFile(`ios/Bombina/Supporting/${locale}.lproj/InfoPlist.strings`),
      ),
    );
    expect(serbianKeys).toEqual(englishKeys);
  });

  test('has Latin permission texts that transliterate the Cyrillic ones', () => {
    expect(readProjectFile('ios/Bombina/Supporting/sr-Latn.lproj/InfoPlist.strings')).toBe(
      transliterateToLatin(readProjectFile('ios/Bombina/Supporting/sr.lproj/InfoPlist.strings')),
    );
  });

  test('excludes Documents from backup before React Native starts', () => {
    expect(readProjectFile('ios/Bombina/AppDelegate.swift')).toMatch(
      /\.documentDirectory.*isExcludedFromBackup = true.*factory\.startReactNative/s,
    );
  });

  test('takes its map key from the environment', () => {
    expect(readProjectFile('ios/Bombina/AppDelegate.swift')).toContain(
      'GMSServices.provideAPIKey("ios-map-key")',
    );
  });

  test.each(['kml', 'kmz'])('opens %s files from other apps', (extension) => {
    expect(readInfoPlist()).toContain(
      `<key>LSItemContentTypes</key><array><string>com.google.earth.${extension}</string>`,
    );
  });
});
