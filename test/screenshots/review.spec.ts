import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { expect, test } from '../support/playwright';
import { buildFind, buildTrackPoint, buildTransect } from '../support/records';

/** Captures a long screen as `name`-1, `name`-2 and so on. */
async function captureScrolling(page, capture, name: string, captureCount: number) {
  const { width, height } = page.viewportSize();
  for (let index = 1; index <= captureCount; index += 1) {
    await capture(`${name}-${index}`);
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.wheel(0, height - 160);
  }
}

async function openTransect(page, phone, { id, name }) {
  await phone.relaunch(`/transect/${id}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('empty tabs', async ({ page, phone, t, capture }) => {
  await phone.launch();
  await expect(page.getByText(t('transect.home.emptyTitle'))).toBeVisible();
  await capture('home-empty');
  await page.getByRole('tab', { name: t('common.tabs.finds') }).click();
  await expect(page.getByText(t('review.emptyTitle'))).toBeVisible();
  await capture('finds-empty');
  await phone.relaunch('/transect/missing');
  await expect(page.getByText(t('transect.missing.title'))).toBeVisible();
  await capture('transect-missing');
});

test('tabs whose query is pending or has failed', async ({ page, phone, t, capture }) => {
  const tabs = { home: t('common.tabs.transects'), finds: t('common.tabs.finds') };
  await phone.launch('/settings');
  await expect(page.getByText(t('settings.language.title'), { exact: true })).toBeVisible();
  await phone.evaluate(({ runtime }) => {
    runtime.database.read = () => new Promise(() => {});
  });
  for (const [sceneName, name] of Object.entries(tabs)) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(`${sceneName}-loading`);
  }

  await phone.relaunch('/settings');
  await expect(page.getByText(t('settings.language.title'), { exact: true })).toBeVisible();
  await phone.evaluate(({ runtime }) => {
    runtime.database.read = () => Promise.reject(new Error('disk I/O error'));
  });
  await page.getByRole('tab', { name: tabs.home }).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('home-failed');
});

test('filled tabs', async ({ page, phone, t, capture }) => {
  await phone.launch('/', { hasSampleData: true });
  await expect(page.getByText(SAMPLE_SURVEYS.pond.transect.name)).toBeVisible();
  await captureScrolling(page, capture, 'home-filled', 2);
  await page.getByRole('tab', { name: t('common.tabs.finds') }).click();
  await expect(page.getByText('×').first()).toBeVisible();
  await capture('finds-filled');
  await page.getByRole('searchbox').fill('bufo');
  await capture('finds-search');
  await page.getByRole('radio', { name: t('review.filter.reptile') }).click();
  await expect(page.getByText(t('review.noMatchTitle'))).toBeVisible();
  await capture('finds-no-match');
});

test('transect results', async ({ page, phone, capture }) => {
  await phone.launch('/', { hasSampleData: true });
  await openTransect(page, phone, SAMPLE_SURVEYS.latestVisit.transect);
  await captureScrolling(page, capture, 'transect-detail', 4);
  await openTransect(page, phone, SAMPLE_SURVEYS.road.transect);
  await captureScrolling(page, capture, 'transect-roadkill', 2);
  await openTransect(page, phone, SAMPLE_SURVEYS.withoutFinds.transect);
  await captureScrolling(page, capture, 'transect-no-finds', 2);
});

test('transect actions', async ({ page, phone, t, capture }) => {
  await phone.launch(`/transect/${SAMPLE_SURVEYS.latestVisit.transect.id}`, {
    hasSampleData: true,
  });
  await page.getByRole('button', { name: t('transect.actions.enlargeMap') }).click();
  await capture('transect-full-map');
  await page.goBack();
  await page.getByRole('button', { name: t('common.actions.more') }).click();
  await capture('transect-menu');
  await page.getByRole('button', { name: t('transect.actions.delete') }).click();
  await capture('transect-delete');
  await page.getByRole('button', { name: t('common.actions.cancel') }).click();
  await page.getByRole('button', { name: t('common.actions.edit'), exact: true }).click();
  await capture('transect-edit');
  await page.getByRole('textbox', { name: t('fields.label.name') }).fill('');
  await page.getByRole('textbox', { name: t('fields.label.observerCount'), exact: true }).fill('0');
  await page.getByRole('textbox', { name: t('transect.form.airTemperatureC') }).fill('99');
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await capture('transect-edit-invalid');
});

test('unsaved transect', async ({ page, phone, t, capture }) => {
  const transect = buildTransect();
  await phone.launch(`/transect/${transect.id}/edit`);
  await phone.insertRecords({ surveys: [{ transect, points: [], finds: [] }] });
  await page
    .getByRole('textbox', { name: t('fields.label.observer'), exact: true })
    .fill('Field team');
  await phone.evaluate((driver) => driver.services.sqlite.exec('PRAGMA query_only = ON'));
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await expect(page.getByText(t('common.errors.unexpected'))).toBeVisible();
  await capture('transect-edit-failed');
  await page.getByRole('button', { name: t('common.actions.close') }).click();
  await capture('transect-edit-discard');
});

test('many visits with live and dead animals', async ({ page, phone, t, capture }) => {
  const { routeId } = buildTransect();
  const surveys = [12, 140, 1250, 64, 0].map((toadCount, index) => {
    const transect = buildTransect({
      routeId,
      startedAt: `${2022 + index}-03-21T20:00:00.000+01:00`,
      endedAt: `${2022 + index}-03-21T21:00:00.000+01:00`,
      observerCount: index || null,
      isCompleteList: index % 2 === 1,
    });
    const finds = [
      { speciesId: 'bufo-bufo', abundance: toadCount },
      { speciesId: 'bufo-bufo', abundance: Math.floor(toadCount / 5), dataType: 'roadkill' },
      { speciesId: 'triturus-dobrogicus', abundance: index === 2 ? 3 : 0 },
    ]
      .filter(({ abundance }) => abundance > 0)
      .map((find) => buildFind({ ...find, transectId: transect.id }));
    return { transect, points: [], finds };
  });
  await phone.launch(`/transect/${surveys[3].transect.id}`);
  await phone.insertRecords({ surveys });
  await page.getByRole('radio', { name: t('transect.category.dead') }).click();
  await capture('transect-visits-dead');
  await page.getByRole('radio', { name: t('transect.category.live') }).click();
  await page.getByRole('button', { name: t('transect.visits.later') }).click();
  await page.getByText(t('transect.visits.legend')).scrollIntoViewIfNeeded();
  await capture('transect-visits-table');
});

test('open transect', async ({ page, phone, t, capture }) => {
  const transect = buildTransect({
    status: 'paused',
    endedAt: null,
    distanceM: 0,
    activeDurationMs: 40_000,
  });
  await phone.launch();
  await phone.insertRecords({ surveys: [{ transect, points: [], finds: [] }] });
  await openTransect(page, phone, transect);
  await capture('transect-paused');
  await page.getByRole('button', { name: t('transect.actions.resume') }).click();
  await expect(page).toHaveURL('/map');
  await phone.walk(150, { bearingDeg: 80 });
  await phone.walk(90, { bearingDeg: 130 });
  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await capture('transect-recording');
});

test('very long text and large counts', async ({ page, phone, t, capture }) => {
  const transect = buildTransect({
    name: 'Специјални резерват природе Горње Подунавље, Моноштрски рит, насип код канала 12',
    observer: 'Herpetological section of the biological research society, spring field camp',
    notes: 'Flooded meadow on both sides of the embankment, with reeds in the ditch. '.repeat(30),
    endedAt: '2026-05-11T17:45:00.000+02:00',
    activeDurationMs: 45_000_000,
    distanceM: 60,
  });
  const finds = [
    { speciesId: 'pelophylax-sp', identification: 'genus', stage: 'egg', abundance: 9999 },
    { speciesId: 'rana-dalmatina', identification: 'probable', stage: 'larva', abundance: 2400 },
    { speciesId: 'triturus-macedonicus', dataType: 'roadkill', stage: 'subadult', abundance: 12 },
    { speciesId: 'dolichophis-caspius', dataType: 'exuvia' },
    { speciesId: 'unknown' },
  ].map((find, index) =>
    buildFind({ transectId: transect.id, lat: 43.874 + index / 9000, ...find }),
  );
  const points = [43.874, 43.8745].map((lat) => buildTrackPoint({ lat }));
  const importedLine = buildTransect({
    source: 'imported',
    startedAt: '2026-05-01T10:00:00.000+02:00',
    endedAt: null,
    activeDurationMs: null,
    distanceM: 0,
  });
  await phone.launch();
  await phone.insertRecords({
    surveys: [
      { transect, points, finds },
      { transect: importedLine, points: [], finds: [] },
    ],
  });
  await expect(page.getByText(transect.name)).toBeVisible();
  await capture('home-long-text');
  await page.getByRole('tab', { name: t('common.tabs.finds') }).click();
  await capture('finds-long-text');
  await openTransect(page, phone, transect);
  await captureScrolling(page, capture, 'transect-long-text', 4);
  await openTransect(page, phone, importedLine);
  await capture('transect-imported-line');
});
