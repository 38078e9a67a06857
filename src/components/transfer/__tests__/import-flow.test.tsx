import { screen } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { createFile } from '../../../../dev/fakes/files';
import { buildKml, buildLine, buildPoint, buildZip } from '../../../../test/support/kml';
import { advanceTime, renderApp, runTask } from '../../../../test/support/render-app';
import { readStoredData } from '../../../../test/support/stored-data';

const POINT_AND_LINE = buildKml(buildPoint('Toad') + buildLine('Ridge'));

async function pressButton(app, name: string) {
  await app.user.press(await screen.findByRole('button', { name }));
}

async function chooseFile(content: string | Uint8Array) {
  const app = await renderApp({ initialUrl: '/import' });
  const { documents } = app.services;
  documents.pickQueue.push([await documents.createExternalFile('tara.kml', content)]);
  await pressButton(app, 'Choose a file');
  return app;
}

async function confirmPoints(app) {
  await app.user.press(await screen.findByRole('switch', { name: /Points/ }));
  await pressButton(app, 'Import');
}

test('foreign points and lines are off until confirmed', async () => {
  await chooseFile(POINT_AND_LINE);
  expect(await screen.findAllByRole('switch', { checked: false })).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('only the confirmed group is imported', async () => {
  const app = await chooseFile(POINT_AND_LINE);
  await confirmPoints(app);
  await screen.findByText('Import complete');
  const { finds, transects } = await runTask(() => readStoredData(app.runtime));
  expect([finds.length, transects.length]).toEqual([1, 0]);
});

test('the summary names an invalid record and its value', async () => {
  const app = await chooseFile(buildKml(buildPoint('Toad') + buildPoint('Viper', '', '200,44')));
  await confirmPoints(app);
  await screen.findByText('Import complete');
  expect(screen.getByText('Viper')).toBeOnTheScreen();
  expect(screen.getByText(/Coordinates: “200,44” is not valid/)).toBeOnTheScreen();
});

test('a failed import keeps the preview and can be repeated', async () => {
  const app = await chooseFile(POINT_AND_LINE);
  await screen.findByText('Will be added');
  jest.spyOn(app.services.files, 'getAvailableBytes').mockResolvedValueOnce(0);
  await confirmPoints(app);
  expect(await screen.findByRole('alert')).toHaveTextContent(/storage/);
  await pressButton(app, 'Import');
  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
});

test('Cancel returns to the preview and stores nothing', async () => {
  const app = await chooseFile(POINT_AND_LINE);
  await screen.findByText('Will be added');
  let resumeImport;
  jest
    .spyOn(app.services.files, 'getAvailableBytes')
    .mockReturnValueOnce(new Promise((resolve) => (resumeImport = resolve)));
  await confirmPoints(app);
  await pressButton(app, 'Cancel');
  resumeImport(Infinity);
  expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
  expect((await runTask(() => readStoredData(app.runtime))).finds).toEqual([]);
});

test('a refusal gives its cause and offers another file', async () => {
  await chooseFile(POINT_AND_LINE.slice(0, -20));
  expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test.each([
  ['UTF-8', Buffer.from(buildKml(buildPoint('Šarka')))],
  ['UTF-16', Buffer.from(`\uFEFF${buildKml(buildPoint('Šarka'))}`, 'utf16le')],
  [
    'windows-1250',
    Buffer.from(buildKml(buildPoint('\x8Aarka')).replace('UTF-8', 'windows-1250'), 'latin1'),
  ],
])('%s is decoded without Node’s TextDecoder', async (_encoding, bytes) => {
  const app = await chooseFile(bytes);
  await confirmPoints(app);
  await screen.findByText('Import complete');
  const { finds } = await runTask(() => readStoredData(app.runtime));
  expect(finds[0].notes).toMatch(/^Šarka/);
});

test('a backup leads to the restore screen', async () => {
  jest.useRealTimers();
  const app = await chooseFile(await buildZip({ 'manifest.json': '{}' }));
  await pressButton(app, 'Restore a backup');
  expect(app.getPathname()).toBe('/restore');
});

describe('a file from another app', () => {
  const URI = 'content://downloads/document/raw%3A%2Fstorage%2F%C5%A0arka+1%25.kml?a=1&b=2';

  function openIncomingFile(prepare) {
    return renderApp({ initialUrl: redirectSystemPath({ path: URI }), prepare });
  }

  async function prepareFile({ services }) {
    const file = await services.documents.createExternalFile('tara.kml', POINT_AND_LINE);
    jest.spyOn(services.documents, 'describeFile').mockResolvedValue(file);
    await createFile(
      services.files,
      `${services.files.documentDirectoryUri}Inbox/Тара 1.kml`,
      new Uint8Array(1),
    );
  }

  test('is previewed, with its URI unchanged', async () => {
    const { services } = await openIncomingFile(prepareFile);
    expect(await screen.findByText('Will be added')).toBeOnTheScreen();
    expect(services.documents.describeFile.mock.calls).toEqual([[URI]]);
  });

  test('leaves no copy in the iOS inbox', async () => {
    const { files } = (await openIncomingFile(prepareFile)).services;
    await screen.findByText('Will be added');
    await advanceTime(0);
    expect(await files.listDirectory(`${files.documentDirectoryUri}Inbox/`)).toEqual([]);
  });

  test('that is no longer available says so', async () => {
    await openIncomingFile(undefined);
    expect(await screen.findByText(/no longer gives access/)).toBeOnTheScreen();
  });

  test('does not redirect the app’s own links', () => {
    expect(redirectSystemPath({ path: 'bombina://map' })).toBe('bombina://map');
  });
});
