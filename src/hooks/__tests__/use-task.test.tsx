import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';

import { advanceTime } from '../../../test/support/render-app';
import { renderScreen } from '../../../test/support/render-screen';
import { useTask } from '../use-task';

const TASK_DURATION_MS = 60_000;

function TaskButton() {
  const task = useTask(() => new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS)));
  return <Button label="Start" onPress={task.run} />;
}

test('the screen stays on until a task ends', async () => {
  const { runtime, user } = await renderScreen(<TaskButton />);
  const allowLock = jest.fn();
  jest.spyOn(runtime.services.system, 'keepScreenOn').mockReturnValue(allowLock);

  await user.press(screen.getByRole('button', { name: 'Start' }));
  expect(allowLock).not.toHaveBeenCalled();

  await advanceTime(TASK_DURATION_MS);
  expect(allowLock).toHaveBeenCalledTimes(1);
});
