import { screen } from '@testing-library/react-native';

import { insertFinds } from '@/database/finds';

import { buildFind } from '../support/records';
import { relaunchApp, renderApp } from '../support/render-app';

/** Shows a find in English on the Finds tab, then chooses Serbian in Settings. */
async function switchToSerbian() {
  const find = buildFind({ speciesId: 'salamandra-salamandra' });
  const app = await renderApp({
    initialUrl: '/finds',
    prepare: ({ database }) => database.write((connection) => insertFinds(connection, [find])),
  });
  await screen.findByText('Fire salamander');
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await app.user.press(screen.getByRole('button', { name: /^Language/ }));
  await app.user.press(screen.getByRole('radio', { name: 'Српски' }));
  return app;
}

it('changes the labels without a restart', async () => {
  await switchToSerbian();

  expect(screen.getByRole('heading', { name: 'Подешавања' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Трансекти' })).toBeOnTheScreen();
});

it('changes the species names on a screen that was already open', async () => {
  const { user } = await switchToSerbian();

  await user.press(screen.getByRole('tab', { name: 'Налази' }));

  expect(screen.getByText('Шарени даждевњак')).toBeOnTheScreen();
  expect(screen.queryByText('Fire salamander')).toBeNull();
});

it('changes labels and species names to the Latin script', async () => {
  const { user } = await switchToSerbian();

  await user.press(screen.getByRole('button', { name: /^Писмо/ }));
  await user.press(screen.getByRole('radio', { name: 'Латиница' }));
  await user.press(screen.getByRole('tab', { name: 'Nalazi' }));

  expect(screen.getByText('Šareni daždevnjak')).toBeOnTheScreen();
});

it('keeps the language after a restart', async () => {
  await relaunchApp(await switchToSerbian());

  expect(screen.getByRole('tab', { name: 'Трансекти' })).toBeOnTheScreen();
});
