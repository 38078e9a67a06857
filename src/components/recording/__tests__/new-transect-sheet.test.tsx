import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { endTransect, startTransect } from '@/operations/recording/transect-status';
import { updateSettings } from '@/operations/settings';

import { readTransect, TRANSECT_FIELDS } from '../../../../test/support/recording';
import { pressButton } from '../../../../test/support/recording-steps';
import { advanceTime, renderApp } from '../../../../test/support/render-app';
import { walk } from '../../../../test/support/runtime';

type App = Awaited<ReturnType<typeof renderApp>>;

function listTransects({ services }: App) {
  return services.sqlite.exec('SELECT name, status FROM transects ORDER BY name')[0]?.values ?? [];
}

it('refuses a blank name', async () => {
  const app = await renderApp({ initialUrl: '/new-transect' });
  await app.user.paste(await screen.findByLabelText('Name'), '   ');
  await pressButton(app, 'Start');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(listTransects(app)).toEqual([]);
});

it('prefills the default observer', async () => {
  await renderApp({
    initialUrl: '/new-transect',
    prepare: (runtime) => updateSettings(runtime, { defaultObserver: 'Tara team' }),
  });
  expect(await screen.findByLabelText('Observer')).toHaveDisplayValue('Tara team');
});

describe('with an open transect', () => {
  async function submitSecondTransect() {
    const app = await renderApp({
      initialUrl: '/new-transect',
      prepare: (runtime) => startTransect(runtime, TRANSECT_FIELDS),
    });
    await app.user.paste(await screen.findByLabelText('Name'), 'T2');
    await pressButton(app, 'Start');
    return app;
  }

  it('ends it after a confirmation', async () => {
    const app = await submitSecondTransect();
    await pressButton(app, 'End it and start');
    await screen.findByRole('button', { name: 'Add find' });
    expect(listTransects(app)).toEqual([
      ['T1', 'finished'],
      ['T2', 'active'],
    ]);
  });

  it('changes nothing on Cancel', async () => {
    const app = await submitSecondTransect();
    await pressButton(app, 'Cancel');
    expect(listTransects(app)).toEqual([['T1', 'active']]);
  });
});

describe('for a repeat visit', () => {
  async function startRepeatVisit() {
    let firstVisitId = '';
    const app = await renderApp({
      async prepare(runtime) {
        firstVisitId = await startTransect(runtime, TRANSECT_FIELDS);
        await walk(runtime.services, 50);
        await endTransect(runtime);
      },
    });
    act(() => router.push(`/transect/${firstVisitId}`));
    act(() => router.push(`/new-transect?repeatOf=${firstVisitId}`));
    await pressButton(app, 'Start');
    await screen.findByRole('button', { name: 'Add find' });
    return { app, firstVisitId };
  }

  it('takes the name and the route id of the earlier visit', async () => {
    const { app, firstVisitId } = await startRepeatVisit();
    const { id } = app.runtime.stores.recording.openTransect$.peek()!;
    expect(await readTransect(app.runtime, id)).toMatchObject({
      name: 'T1',
      routeId: firstVisitId,
    });
  });

  it("ends on the new visit's detail, not on the earlier one's", async () => {
    const { app } = await startRepeatVisit();
    const { id } = app.runtime.stores.recording.openTransect$.peek()!;
    await pressButton(app, 'End');
    await pressButton(app, 'End transect');
    await advanceTime(100);
    expect(app.getPathname()).toBe(`/transect/${id}`);
  });

  it('draws the earlier route as a guide', async () => {
    await startRepeatVisit();
    expect(await screen.findByTestId('fake-map-guide-segment')).toBeOnTheScreen();
  });
});
