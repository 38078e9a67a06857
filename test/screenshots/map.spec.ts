import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { expect, test } from '../support/playwright';
import { buildFind, buildTrackPoint, buildTransect } from '../support/records';

const TILE_TIMEOUT_MS = 10_000;

test('map overview and clusters', async ({ page, phone, t, capture }) => {
  await phone.launch(`/transect/${SAMPLE_SURVEYS.road.transect.id}/map`, { hasSampleData: true });
  const zoomInButton = page.getByRole('button', { name: t('map.zoomIn') });
  await expect(zoomInButton).toBeVisible();
  await capture('map-clusters');
  await zoomInButton.click();
  await zoomInButton.click();
  await capture('map-zoomed');
});

test('finds at one spot, and tiles that never load', async ({ page, phone, t, capture }) => {
  const transect = buildTransect();
  const finds = [
    { speciesId: 'bufo-bufo', stage: 'adult', abundance: 4 },
    { speciesId: 'bufo-bufo', stage: 'adult', dataType: 'roadkill' },
    { speciesId: 'rana-dalmatina', identification: 'probable' },
  ] as const;
  await phone.launch();
  await phone.insertRecords({
    surveys: [
      {
        transect,
        points: [buildTrackPoint({ lat: 43.873 }), buildTrackPoint({ lon: 19.4111 })],
        finds: finds.map((find) => buildFind({ ...find, transectId: transect.id })),
      },
    ],
  });
  await phone.evaluate(({ services }) => {
    services.TileMapView = function BlankMapView() {
      return null;
    };
  });
  await page.getByRole('button', { name: transect.name }).click();
  await page.getByRole('button', { name: t('transect.actions.enlargeMap') }).click();

  const layerButton = page.getByRole('button', { name: t('map.tilesUnavailable') });
  await expect(layerButton).toBeVisible({
    timeout: 2 * TILE_TIMEOUT_MS,
  });
  await capture('map-tiles-unavailable');
  await layerButton.click();
  await capture('map-layers');
  await page.getByRole('button', { name: t('common.actions.close') }).click();
  await page.getByRole('button', { name: t('common.counts.finds', { count: 3 }) }).click();
  await capture('map-finds-at-one-spot');
});
