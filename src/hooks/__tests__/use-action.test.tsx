import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { AppError } from '@/domain/app-error';

import { renderScreen } from '../../../test/support/render-screen';
import { useAction } from '../use-action';

function SaveScreen({ task }) {
  const saveAction = useAction(task);
  return <Button label={saveAction.isPending ? 'Saving' : 'Save'} onPress={saveAction.run} />;
}

async function renderAction(task) {
  const { user } = await renderScreen(<SaveScreen task={task} />);
  return () => user.press(screen.getByRole('button', { name: /^Sav/ }));
}

it('ignores a second tap while the task runs', async () => {
  const task = jest.fn(() => new Promise(() => {}));
  const pressSave = await renderAction(task);

  await pressSave();
  await pressSave();

  expect(task).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Saving')).toBeOnTheScreen();
});

it('shows a failure in the user’s words', async () => {
  const pressSave = await renderAction(() => Promise.reject(new Error('database or disk is full')));

  await pressSave();

  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
});

it('runs again after a failure', async () => {
  const task = jest.fn().mockRejectedValue(new Error('write failed'));
  const pressSave = await renderAction(task);

  await pressSave();
  await pressSave();

  expect(task).toHaveBeenCalledTimes(2);
});

it('shows nothing after a cancellation', async () => {
  const pressSave = await renderAction(() => Promise.reject(new AppError('common.cancelled')));

  await pressSave();

  expect(screen.queryByRole('alert')).toBeNull();
});
