import { screen } from '@testing-library/react-native';

import { insertFinds } from '@/database/finds';
import { deleteFind } from '@/operations/finds/delete-find';

import { pressButton } from '../../../../test/support/recording-steps';
import { buildFind } from '../../../../test/support/records';
import { renderApp, runTask } from '../../../../test/support/render-app';

const FINDS = [
  buildFind({ speciesId: 'bufo-bufo', observedAt: '2026-05-09T00:10:00.000+02:00' }),
  buildFind({ speciesId: 'natrix-natrix', observedAt: '2026-05-08T23:50:00.000+02:00' }),
  buildFind({ speciesId: 'rana-dalmatina', observedAt: '2026-05-08T08:00:00.000+02:00' }),
];

function renderFindsTab(finds = FINDS) {
  return renderApp({
    initialUrl: '/finds',
    prepare: ({ database }) => database.write((connection) => insertFinds(connection, finds)),
  });
}

test('finds are grouped by the local day on which they were made', async () => {
  await renderFindsTab();
  const headings = await screen.findAllByRole('heading', { name: /May 2026/ });
  expect(headings.map(({ props }) => props.children)).toEqual([
    'Saturday, 9 May 2026',
    'Friday, 8 May 2026',
  ]);
});

test('a filter hides the other finds', async () => {
  const app = await renderFindsTab();
  await app.user.press(await screen.findByRole('radio', { name: 'Reptiles' }));
  expect(await screen.findByText('Grass snake')).toBeOnTheScreen();
  expect(screen.queryByText('Common toad')).toBeNull();
});

test('a search without matches leads back to all finds', async () => {
  const app = await renderFindsTab();
  await app.user.paste(await screen.findByRole('searchbox'), 'crocodile');
  await pressButton(app, 'Show all finds');
  expect(await screen.findByText('Common toad')).toBeOnTheScreen();
});

test('the list follows a change of the records', async () => {
  const app = await renderFindsTab(FINDS.slice(0, 1));
  await screen.findByText('Common toad');
  await runTask(() => deleteFind(app.runtime, FINDS[0].id));
  expect(await screen.findByText('No finds yet')).toBeOnTheScreen();
});
