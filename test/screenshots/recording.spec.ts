import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Find } from '@/domain/find';
import { MS_PER_HOUR } from '@/domain/timestamp';

import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { FILL_DISK_SQL, FREE_DISK_SQL } from '../support/full-disk';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/playwright';
import { buildFind } from '../support/records';

const LONG_NAME = 'Клисура Белог Рзава, лева обала од Кршања до Мокре Горе, ноћни обилазак';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function startTransect(page: Page, t: TFunction, name: string) {
  await page.getByLabel(t('fields.label.name'), { exact: true }).fill(name);
  await pressButton(page, t('recording.newTransect.start'));
  await expect(page.getByRole('button', { name: t('recording.addFind') })).toBeVisible();
}

/** A simulated walk advances the clock, and the status card catches up at its next tick. */
function waitForFix(page: Page, t: TFunction) {
  return expect(page.getByText(t('recording.accuracy.searching'), { exact: true })).toBeHidden();
}

async function insertFindAtPosition(phone: Phone, find: Partial<Find>) {
  const location = await phone.evaluate(({ runtime, services }) => ({
    transectId: runtime.stores.recording.openTransect$.peek()!.id,
    ...services.location.position,
  }));
  await phone.insertRecords({ finds: [buildFind({ ...location, ...find })] });
}

test('new transect', async ({ page, phone, t, capture }) => {
  await phone.launch('/new-transect', { locationPermission: 'denied' });
  await expect(page.getByLabel(t('fields.label.name'), { exact: true })).toBeVisible();
  await capture('new-transect');
  await pressButton(page, t('recording.newTransect.start'));
  await capture('new-transect-name-required');

  await page.getByLabel(t('fields.label.name'), { exact: true }).fill('Beli Rzav');
  for (const [problem, settings] of [
    ['denied', {}],
    ['approximate', { locationPermission: 'approximate' }],
    ['servicesOff', { isLocationEnabled: false }],
  ] as const) {
    await phone.updateSettings(settings);
    await pressButton(page, t('recording.newTransect.start'));
    await expect(page.getByText(t(`recording.locationProblem.${problem}`))).toBeVisible();
    await capture(`new-transect-location-${problem}`);
  }
});

test('map with finds', async ({ page, phone, t, capture }) => {
  await phone.launch('/new-transect', { signal: 'none' });
  await startTransect(page, t, 'Beli Rzav');
  await capture('map-searching');

  await phone.updateSettings({ signal: 'strong' });
  const finds = [
    { speciesId: 'bufo-bufo', stage: 'adult', abundance: 7, notes: 'Amplexus' },
    { speciesId: 'bufo-bufo', stage: 'adult', dataType: 'roadkill', abundance: 2 },
    { speciesId: 'salamandra-salamandra' },
    { speciesId: 'natrix-natrix', identification: 'probable' },
  ] as const;
  for (const [index, find] of finds.entries()) {
    await phone.walk(45, { bearingDeg: 70 - index * 25 });
    await insertFindAtPosition(phone, {
      ...find,
      observedAt: `2026-05-10T09:0${index}:00.000+02:00`,
    });
  }
  await phone.walk(30, { bearingDeg: 20 });
  await waitForFix(page, t);
  await capture('map-recording');

  await page.getByRole('button', { name: /×1$/ }).last().click();
  await capture('map-find-summary');
  await pressButton(page, t('common.actions.close'));
  await expect(page.getByText(t('recording.findDetails'))).toBeHidden();
  await page.getByText('+1', { exact: true }).first().click();
  await capture('map-tally-undo');
  await pressButton(page, t('recording.end'));
  await capture('map-end-confirmation');
});

test('map states', async ({ page, phone, t, capture }) => {
  await phone.launch('/new-transect');
  await startTransect(page, t, LONG_NAME);
  await phone.walk(80, { bearingDeg: 30 });
  await phone.updateSettings({ signal: 'poor' });
  await expect(page.getByText(t('recording.idle.weakSignal'))).toBeVisible();
  await capture('map-weak-signal');

  await phone.updateSettings({ signal: 'strong' });
  await phone.evaluate(({ services }, sql) => void services.sqlite.exec(sql), FILL_DISK_SQL);
  await phone.walk(20);
  await waitForFix(page, t);
  await capture('map-storage-full');
  await phone.evaluate(({ services }, sql) => void services.sqlite.exec(sql), FREE_DISK_SQL);
  await phone.standStill(1);
  await phone.updateSettings({ isLocationEnabled: false });
  await expect(page.getByText(t('recording.locationProblem.servicesOff'))).toBeVisible({
    timeout: 10_000,
  });
  await capture('map-location-off');

  await phone.advanceClock(14 * MS_PER_HOUR);
  await phone.updateSettings({ isLocationEnabled: true });
  await phone.relaunch();
  await expect(page.getByRole('button', { name: t('recording.interruption.pause') })).toBeVisible();
  await waitForFix(page, t);
  await capture('map-interrupted');
  await pressButton(page, t('recording.interruption.pause'));
  await pressButton(page, t('recording.pause'));
  await capture('map-paused');
  await pressButton(page, t('common.actions.back'));
  await capture('home-paused');
});

test('repeat visit', async ({ page, phone, t, capture }) => {
  const { transect, points } = SAMPLE_SURVEYS.latestVisit;
  await phone.launch(`/new-transect?repeatOf=${transect.id}`, { hasSampleData: true });
  await phone.evaluate(({ services }, { lat, lon }) => {
    services.location.position = { lat, lon };
  }, points[0]);
  await expect(page.getByText(t('recording.newTransect.repeat.subtitle'))).toBeVisible();
  await capture('new-transect-repeat');
  await startTransect(page, t, transect.name);
  await phone.walk(40, { bearingDeg: 40 });
  await waitForFix(page, t);
  await capture('map-guide');

  await pressButton(page, t('common.actions.back'));
  await capture('home-recording');
  await pressButton(page, t('transect.home.new'));
  await page.getByLabel(t('fields.label.name'), { exact: true }).fill('Zaovine');
  await pressButton(page, t('recording.newTransect.start'));
  await capture('new-transect-end-open');
});
