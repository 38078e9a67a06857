import { screen, waitFor } from '@testing-library/react-native';

import { parseCsv, storeRecords } from '../support/exports';
import { buildFind, buildTransect } from '../support/records';
import { renderApp } from '../support/render-app';

const CYRILLIC_NOTE = 'Испод камена, уз поток.\n„Ђурђевак“ и чичак; "шаш".';

test('a CSV of a transect with two finds has two rows and intact Cyrillic text', async () => {
  const transect = buildTransect({ name: 'T1' });
  const finds = [
    buildFind({ transectId: transect.id, notes: CYRILLIC_NOTE }),
    buildFind({
      transectId: transect.id,
      speciesId: 'bufo-bufo',
      observedAt: '2026-05-09T08:30:00.000+02:00',
    }),
    buildFind(),
  ];
  const { user, services } = await renderApp({
    initialUrl: `/transect/${transect.id}`,
    prepare: (runtime) => storeRecords(runtime, { transects: [transect], finds }),
  });

  await user.press(await screen.findByRole('button', { name: 'Export' }));
  await user.press(await screen.findByRole('radio', { name: /^CSV/ }));
  await user.press(screen.getByRole('button', { name: 'Generate' }));
  await waitFor(() => expect(services.documents.sharedFiles).toHaveLength(1));

  const [file] = services.documents.sharedFiles;
  const content = Buffer.from(await services.documents.readExternalFile(file));
  expect(file).toMatchObject({ name: 't1-2026-05-09.csv', mimeType: 'text/csv' });
  expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseCsv(content)).toMatchObject([
    { Transect: 'T1', 'Scientific name': 'Salamandra salamandra', Notes: CYRILLIC_NOTE },
    { Transect: 'T1', 'Scientific name': 'Bufo bufo', Notes: '' },
  ]);
});
