import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { expect, test } from '../support/playwright';
import { buildFind, buildPhoto } from '../support/records';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function chooseSpecies(page: Page, scientificName: string) {
  await page.getByRole('searchbox').fill(scientificName);
  await page.getByRole('radio', { name: scientificName }).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
}

async function takePhoto(page: Page, t: TFunction, number: number) {
  await getButton(page, t('find.photos.camera')).click();
  await expect(getButton(page, t('find.photos.open', { number }))).toBeAttached();
}

async function scrollToNotes(page: Page, t: TFunction) {
  await page.getByLabel(t('fields.label.notes')).scrollIntoViewIfNeeded();
}

async function scrollToPhotos(page: Page, t: TFunction) {
  await getButton(page, t('find.photos.camera')).evaluate((button) =>
    button.scrollIntoView({ block: 'end' }),
  );
}

test('species picker', async ({ page, phone, t, capture }) => {
  await phone.launch('/find/new', { hasSampleData: true });
  await expect(page.getByText(t('find.species.recent'))).toBeVisible();
  await capture('species-picker');
  await page.getByRole('searchbox').fill('vipera');
  await capture('species-picker-search');
  await page.getByRole('searchbox').fill('axolotl');
  await capture('species-picker-no-match');
});

test('find form', async ({ page, phone, t, capture }) => {
  await phone.launch('/find/new');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.actions.close') })
    .click();
  await page.getByRole('textbox', { name: t('fields.label.abundance') }).fill('0');
  await getButton(page, t('common.actions.save')).click();
  await capture('find-form-invalid');

  await page.getByRole('textbox', { name: t('fields.label.abundance') }).fill('2');
  await getButton(page, t('find.form.chooseSpecies')).click();
  await chooseSpecies(page, 'Salamandra salamandra');
  await capture('find-form');

  await page.getByRole('button', { name: t('fields.label.habitat') }).click();
  await capture('find-form-options');
  await page.getByRole('radio', { name: t('fields.habitat.agricultural') }).click();
  await takePhoto(page, t, 1);
  await takePhoto(page, t, 2);
  await scrollToNotes(page, t);
  await capture('find-form-photos');

  await phone.evaluate(({ services }) => {
    services.sqlite.run(
      "CREATE TEMP TRIGGER full BEFORE INSERT ON finds BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
    );
  });
  await getButton(page, t('common.actions.save')).click();
  await expect(page.getByText(t('common.errors.storageFull'))).toBeVisible();
  await capture('find-form-save-failed');

  await getButton(page, t('common.actions.close')).click();
  await capture('find-form-discard');

  await phone.relaunch();
  await expect(page.getByText(t('find.form.restored'))).toBeVisible();
  await capture('find-form-restored');

  await phone.relaunch('/find/new');
  await expect(page.getByText(t('find.conflict.title'))).toBeVisible();
  await capture('find-form-unsaved-draft');
});

test('find form without a good position', async ({ page, phone, t, capture }) => {
  await phone.launch('/find/new?speciesId=vipera-ammodytes', { signal: 'none' });
  await scrollToNotes(page, t);
  await capture('find-form-searching');

  await expect(page.getByText(t('find.position.noFixTitle'))).toBeAttached({ timeout: 30_000 });
  await scrollToNotes(page, t);
  await capture('find-form-no-fix');

  await phone.updateSettings({ signal: 'poor' });
  await expect(page.getByText(t('find.saveStatus.lowAccuracy'))).toBeVisible();
  await scrollToNotes(page, t);
  await capture('find-form-low-accuracy');
});

test('find form with location denied', async ({ page, phone, t, capture }) => {
  await phone.launch('/find/new?speciesId=vipera-ammodytes', { locationPermission: 'denied' });
  await expect(getButton(page, t('common.actions.openSettings'))).toBeVisible();
  await capture('find-form-location-denied');
});

test('find form with a last known position', async ({ page, phone, t, capture }) => {
  await phone.launch('/finds');
  await phone.standStill(1);
  await phone.updateSettings({ signal: 'none' });
  await phone.advanceClock(7 * 60_000);
  await getButton(page, t('review.addIncidental')).click();
  await chooseSpecies(page, 'Pelophylax sp');
  await expect(page.getByText(t('find.saveStatus.lowAccuracy'))).toBeVisible({ timeout: 30_000 });
  await scrollToNotes(page, t);
  await capture('find-form-last-known');
});

test('find form whose draft cannot be stored', async ({ page, phone, t, capture }) => {
  await phone.launch('/find/new');
  await page.evaluate(() => {
    window.previewDriver.services.keyValueStore.setString = () => {
      throw new Error('ENOSPC');
    };
  });
  await chooseSpecies(page, 'Rana dalmatina');
  await expect(page.getByText(t('find.form.draftNotStored'))).toBeVisible();
  await capture('find-form-draft-not-stored');
});

test('photo states', async ({ page, phone, t, capture }) => {
  await phone.launch('/find/new?speciesId=bufo-bufo', {
    isCameraAllowed: false,
    isGalleryAllowed: false,
  });
  await getButton(page, t('find.photos.camera')).click();
  await scrollToPhotos(page, t);
  await capture('find-photos-camera-denied');

  await phone.updateSettings({ isCameraAllowed: true });
  await takePhoto(page, t, 1);
  await scrollToPhotos(page, t);
  await capture('find-photos-gallery-denied');

  await phone.updateSettings({ isGalleryAllowed: true });
  await phone.evaluate(async ({ services: { photos } }) => {
    const unreadable = await photos.createSourceImage(new Uint8Array(8));
    const images = [await photos.captureImage(), unreadable];
    photos.pickImages = async () => images;
    photos.copyToGallery = () => Promise.reject(new Error('The gallery refused the copy'));
  });
  await getButton(page, t('find.photos.picker')).click();
  await expect(page.getByText(t('find.photoIssues.unreadable', { count: 1 }))).toBeAttached();
  await scrollToPhotos(page, t);
  await capture('find-photos-failures');

  await phone.evaluate(async ({ services: { photos } }) => {
    const image = await photos.captureImage();
    const { encodeJpeg } = photos;
    let callCount = 0;
    photos.pickImages = async () => [image, image, image];
    photos.encodeJpeg = (...parameters) =>
      (callCount += 1) === 1 ? encodeJpeg(...parameters) : new Promise(() => {});
  });
  await getButton(page, t('find.photos.picker')).click();
  await expect(page.getByText(t('find.photos.progress', { number: 2, total: 3 }))).toBeVisible();
  await capture('find-photos-progress');
});

test('find detail', async ({ page, phone, t, capture }) => {
  await phone.launch(`/find/${SAMPLE_SURVEYS.latestVisit.finds[0].id}`, { hasSampleData: true });
  await expect(getButton(page, t('common.actions.edit'))).toBeVisible();
  await capture('find-detail');

  await getButton(page, t('find.photos.open', { number: 1 })).click();
  await getButton(page, t('find.photos.next')).click();
  await capture('find-photo-viewer');
  await getButton(page, t('find.photos.zoomIn')).click();
  await capture('find-photo-viewer-zoomed');
  await getButton(page, t('find.photos.delete')).click();
  await capture('find-delete-photo');
  await getButton(page, t('common.actions.cancel')).click();
  await getButton(page, t('common.actions.close')).click();

  await page.getByText(t('fields.label.createdAt')).scrollIntoViewIfNeeded();
  await capture('find-detail-end');

  await getButton(page, t('common.actions.more')).click();
  await capture('find-detail-menu');
  await getButton(page, t('find.detail.delete')).click();
  await capture('find-delete');
  await getButton(page, t('common.actions.cancel')).click();

  await getButton(page, t('common.actions.edit')).click();
  await getButton(page, t('find.position.refresh')).click();
  await capture('find-form-move');
});

test('find detail of unusual records', async ({ page, phone, t, capture }) => {
  const viper = buildFind({
    speciesId: 'vipera-berus',
    identification: 'probable',
    abundance: 9999,
  });
  const unknown = buildFind({
    speciesId: 'unknown',
    altitudeM: null,
    accuracyM: null,
    notes: 'Мрка жаба поред извора, испод букве. '.repeat(30),
  });
  const photosWithoutFiles = Array.from({ length: 20 }, () => buildPhoto({ findId: unknown.id }));
  await phone.launch();
  await phone.insertRecords({ finds: [viper, unknown], photos: photosWithoutFiles });

  await phone.relaunch(`/find/${viper.id}`);
  await expect(getButton(page, t('common.actions.edit'))).toBeVisible();
  await capture('find-detail-no-photos');

  await phone.relaunch(`/find/${unknown.id}`);
  await expect(page.getByText(t('find.photos.missing')).first()).toBeVisible();
  await capture('find-detail-unknown-missing-photo');
  await getButton(page, t('find.photos.picker')).click();
  await page.getByText(t('find.photoIssues.limitReached', { max: 20 })).scrollIntoViewIfNeeded();
  await capture('find-photos-limit');

  await phone.relaunch(`/find/${randomUUID()}`);
  await expect(page.getByText(t('find.detail.notFoundTitle'))).toBeVisible();
  await capture('find-detail-not-found');
});
