import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/support/render-screen';
import { Stepper } from '../stepper';

async function renderStepper(value: number | null) {
  const onChange = jest.fn();
  const { user } = await renderScreen(
    <Stepper label="Count" value={value} onChange={onChange} min={1} max={30} />,
  );
  return { user, onChange };
}

it.each([
  ['Increase', 5, 6],
  ['Decrease', 5, 4],
  ['Increase', null, 1],
  ['Decrease', 99, 30],
])('"%s" changes %s to %i', async (direction, value, expected) => {
  const { user, onChange } = await renderStepper(value);

  await user.press(screen.getByRole('button', { name: `${direction}: Count` }));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('disables the button that would leave the range', async () => {
  await renderStepper(30);

  expect(screen.getByRole('button', { name: 'Increase: Count' })).toBeDisabled();
});

it.each([
  ['450', [[450]]],
  ['', [[null]]],
  ['1.5', []],
  ['-3', []],
])('reports the typed text "%s" as %j', async (text, expectedCalls) => {
  const { user, onChange } = await renderStepper(5);

  await user.paste(screen.getByLabelText('Count'), text);

  expect(onChange.mock.calls).toEqual(expectedCalls);
});
