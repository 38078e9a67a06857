import {
  createTestRuntime,
  createTestServices,
  relaunchRuntime,
} from '../../../test/support/runtime';
import { getInitialSettings, updateSettings } from '../settings';

it('follows the device’s language on the first launch', async () => {
  const services = await createTestServices();
  services.system.languageTags = ['sr-Latn-RS'];

  const runtime = await createTestRuntime(services);

  expect(runtime.i18n.t('common.tabs.settings')).toBe('Podešavanja');
});

it('switches the language at once', async () => {
  const runtime = await createTestRuntime();

  await updateSettings(runtime, { language: 'sr' });

  expect(runtime.i18n.t('common.tabs.settings')).toBe('Подешавања');
});

it('keeps both of two changes made at the same time', async () => {
  const runtime = await createTestRuntime();

  await Promise.all([
    updateSettings(runtime, { gpsIntervalS: 12 }),
    updateSettings(runtime, { copyToGallery: false }),
  ]);

  const { stores } = await relaunchRuntime(runtime);
  expect(stores.settings$.peek()).toMatchObject({ gpsIntervalS: 12, copyToGallery: false });
});

it('knows the chosen language before the database opens', async () => {
  const runtime = await createTestRuntime();

  await updateSettings(runtime, { language: 'sr' });

  expect(getInitialSettings(runtime.services).language).toBe('sr');
});

it('recovers the settings from the database when the cached copy is lost', async () => {
  const runtime = await createTestRuntime();
  await updateSettings(runtime, { defaultObserver: 'Field team' });
  runtime.services.keyValueStore.remove('settings');

  const { stores } = await relaunchRuntime(runtime);

  expect(stores.settings$.defaultObserver.peek()).toBe('Field team');
});

it('refuses an invalid value and keeps the previous one', async () => {
  const runtime = await createTestRuntime();

  await expect(updateSettings(runtime, { gpsIntervalS: 31 })).rejects.toThrow('gpsIntervalS');

  expect(runtime.stores.settings$.gpsIntervalS.peek()).toBe(5);
});

it('applies nothing when the write fails', async () => {
  const runtime = await createTestRuntime();
  runtime.services.sqlite.run('PRAGMA query_only = ON');

  await expect(updateSettings(runtime, { language: 'sr' })).rejects.toThrow('readonly');

  expect(runtime.i18n.language).toBe('en');
});
