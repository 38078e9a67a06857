import { Appearance, Linking, Platform } from 'react-native';

import { clock, createKeyValueStore, systemService } from '../system';

// Under Jest, react-native-mmkv substitutes its own in-memory store, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

test('the key-value store returns a value until it is removed', () => {
  const store = createKeyValueStore();
  store.setString('language', 'sr');
  expect(store.getString('language')).toBe('sr');

  store.remove('language');
  expect(store.getString('language')).toBeUndefined();
});

test('the UTC offset is positive east of Greenwich', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-120);
  expect(clock.getUtcOffsetMinutes(0)).toBe(120);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('appearance %s sets the native colour scheme to %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  systemService.applyAppearance(appearance, '#13100A');
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('location settings open the system page on Android and the app page on iOS', async () => {
  await systemService.openLocationSettings();

  const isAndroid = Platform.OS === 'android';
  expect(isAndroid ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledWith(
    ...(isAndroid ? ['android.settings.LOCATION_SOURCE_SETTINGS'] : []),
  );
});
