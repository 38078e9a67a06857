import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';

import { renderScreen } from '../../../test/support/render-screen';
import { goBack } from '../navigation';
import { useLeaveGuard } from '../use-leave-guard';

function FormScreen({ hasChanges = true, onDiscard }) {
  const allowLeave = useLeaveGuard(hasChanges, onDiscard);
  function saveForm() {
    allowLeave();
    goBack();
  }
  return <Button label="Save" onPress={saveForm} />;
}

const getButton = (name: string) => screen.getByRole('button', { name });

it('lets an unchanged form close', async () => {
  const app = await renderScreen(<FormScreen hasChanges={false} />);

  await app.goBack();

  expect(app.getPathname()).toBe('/');
});

it('stays on a changed form when the user keeps editing', async () => {
  const app = await renderScreen(<FormScreen />);

  await app.goBack();
  await app.user.press(getButton('Keep editing'));

  expect(app.getPathname()).toBe('/subject');
});

it('discards and leaves when the user agrees', async () => {
  const onDiscard = jest.fn();
  const app = await renderScreen(<FormScreen onDiscard={onDiscard} />);

  await app.goBack();
  await app.user.press(getButton('Discard'));

  expect(onDiscard).toHaveBeenCalledTimes(1);
  expect(app.getPathname()).toBe('/');
});

it('leaves without a question after a save', async () => {
  const app = await renderScreen(<FormScreen />);

  await app.user.press(getButton('Save'));

  expect(app.getPathname()).toBe('/');
});
