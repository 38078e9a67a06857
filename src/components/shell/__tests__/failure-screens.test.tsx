import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../../test/support/render-app';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

afterEach(() => jest.restoreAllMocks());

describe('a database that cannot be opened', () => {
  const launchApp = () =>
    renderApp({
      prepare: ({ services }) =>
        jest
          .spyOn(services.database, 'openConnection')
          .mockRejectedValueOnce(new Error('I/O error')),
    });

  it('is explained in place of the screens', async () => {
    await launchApp();

    expect(screen.getByText(/couldn’t be opened. Nothing was deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('is opened by a retry', async () => {
    const { user } = await launchApp();

    await user.press(getButton('Try again'));

    expect(await screen.findByText('No transects yet')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function crashApp() {
    const app = await renderApp({ initialUrl: '/settings' });
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    Object.defineProperty(app.services.system, 'appVersion', {
      get() {
        throw new TypeError('appVersion is unreadable');
      },
    });
    await app.user.press(getButton(/^About/));
    await advanceTime(100);
    Object.defineProperty(app.services.system, 'appVersion', { value: '1.0.0' });
    return app;
  }

  it('still lets the user save a backup', async () => {
    const { user, services } = await crashApp();

    await user.press(getButton('Back up now'));
    await user.press(await screen.findByRole('button', { name: 'Save to folder' }));
    await advanceTime(1000);

    expect(services.documents.savedFiles).toHaveLength(1);
  });

  it('returns to the app on a retry', async () => {
    const { user } = await crashApp();

    await user.press(getButton('Try again'));

    expect(await screen.findByRole('tab', { name: 'Transects' })).toBeOnTheScreen();
  });
});

it('leads from an unknown link to the transects', async () => {
  const app = await renderApp({ initialUrl: '/no-such-page' });

  await app.user.press(getButton('Go to transects'));

  expect(app.getPathname()).toBe('/');
});
