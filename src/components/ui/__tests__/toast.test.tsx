import { screen } from '@testing-library/react-native';

import { useToast } from '@/hooks/use-toast';

import { advanceTime } from '../../../../test/support/render-app';
import { renderScreen } from '../../../../test/support/render-screen';
import { Button } from '../button';

function SaveButton({ onUndo }) {
  const showToast = useToast();
  const toast = { message: 'Saved', action: { label: 'Undo', onPress: onUndo } };
  return <Button label="Save" onPress={() => showToast(toast)} />;
}

async function showSavedToast(onUndo = () => {}) {
  const app = await renderScreen(<SaveButton onUndo={onUndo} />);
  await app.user.press(screen.getByRole('button', { name: 'Save' }));
  return app;
}

it('runs its action once and disappears', async () => {
  const onUndo = jest.fn();
  const { user } = await showSavedToast(onUndo);

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

it('stays when its screen closes', async () => {
  const { goBack } = await showSavedToast();

  await goBack();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('does not offer its action on a newly opened screen', async () => {
  const { openOtherScreen } = await showSavedToast();

  await openOtherScreen();

  expect(screen.queryByText('Undo')).toBeNull();
});

it('disappears by itself', async () => {
  await showSavedToast();

  await advanceTime(10_000);

  expect(screen.queryByText('Saved')).toBeNull();
});
