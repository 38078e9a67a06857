import { Linking } from 'react-native';

import { startTransect } from '@/operations/recording/transect-status';

import { TRANSECT_FIELDS } from '../../../test/support/recording';
import { renderApp } from '../../../test/support/render-app';

/** iOS reads the launch URL before the first render, and Android after it. */
function launchWhileRecording(url: string | null) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return renderApp({
    initialUrl: null,
    prepare: (runtime) => startTransect(runtime, TRANSECT_FIELDS),
  });
}

test('a launch from the icon reopens the map of the open transect', async () => {
  const app = await launchWhileRecording(null);
  expect(app.getPathname()).toBe('/map');
});

test('a launch from a file shows its import, not the map', async () => {
  const app = await launchWhileRecording('content://downloads/1');
  expect(app.getPathname()).toBe('/import');
});
