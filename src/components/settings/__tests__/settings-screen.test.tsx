import { screen } from '@testing-library/react-native';

import { THEMES } from '@/constants/theme';
import { setLastBackupTime } from '@/operations/backup/backup-status';

import { renderApp } from '../../../../test/support/render-app';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function openSetting(name: RegExp) {
  const app = await renderApp({ initialUrl: '/settings' });
  await app.user.press(getButton(name));
  return { ...app, getSettings: () => app.runtime.stores.settings$.peek() };
}

it('saves the default observer without surrounding space', async () => {
  const { user, getSettings } = await openSetting(/^Default observer/);

  await user.paste(screen.getByLabelText('Default observer'), ' Field team ');
  await user.press(getButton('Save'));

  expect(getSettings().defaultObserver).toBe('Field team');
});

it('asks before it drops a typed observer', async () => {
  const { user } = await openSetting(/^Default observer/);

  await user.paste(screen.getByLabelText('Default observer'), 'Field team');
  await user.press(getButton('Close'));

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the typed observer when the save fails', async () => {
  const { user, services } = await openSetting(/^Default observer/);
  services.sqlite.run('PRAGMA query_only = ON');

  await user.paste(screen.getByLabelText('Default observer'), 'Field team');
  await user.press(getButton('Save'));

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Default observer')).toHaveDisplayValue('Field team');
});

it('saves the GPS interval', async () => {
  const { user, getSettings } = await openSetting(/^GPS interval/);

  await user.press(getButton('Increase: Seconds'));
  await user.press(getButton('Save'));

  expect(getSettings().gpsIntervalS).toBe(6);
});

it('refuses a GPS interval above 30 s', async () => {
  const { user } = await openSetting(/^GPS interval/);

  await user.paste(screen.getByLabelText('Seconds'), '31');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 to 30.');
  expect(getButton('Save')).toBeDisabled();
});

it('applies the dark appearance at once', async () => {
  const { user } = await openSetting(/^Appearance/);

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: THEMES.dark.colors.onSurface,
  });
});

it('shows the date of the last backup', async () => {
  await renderApp({
    initialUrl: '/settings',
    prepare: (runtime) => setLastBackupTime(runtime, '2026-05-02T18:00:00.000+02:00'),
  });

  expect(screen.getByText('Last backup: 2 May 2026')).toBeOnTheScreen();
});
