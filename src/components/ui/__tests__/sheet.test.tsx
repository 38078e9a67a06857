import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/constants/theme';
import { useConfirm } from '@/hooks/use-confirm';

import { advanceTime } from '../../../../test/support/render-app';
import { renderScreen } from '../../../../test/support/render-screen';
import { ActionMenu } from '../action-menu';
import { SelectField } from '../select-field';

const STAGE_OPTIONS = [
  { value: 'larva', label: 'Larva' },
  { value: 'adult', label: 'Adult' },
];

function StageField() {
  const [stage, setStage] = useState('larva');
  return <SelectField label="Stage" options={STAGE_OPTIONS} value={stage} onChange={setStage} />;
}

function DeleteMenu({ onAnswer }) {
  const requestConfirmation = useConfirm();
  const confirmDeletion = () =>
    requestConfirmation({ title: 'Delete?', confirmLabel: 'Yes' }).then(onAnswer);
  return <ActionMenu title="Find" actions={[{ title: 'Delete', onPress: confirmDeletion }]} />;
}

const getButton = (name: string) => screen.getByRole('button', { name });

async function openStageSheet() {
  const app = await renderScreen(<StageField />);
  await app.user.press(getButton('Stage: Larva'));
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen from screen readers while a sheet is open', async () => {
  await openStageSheet();

  expect(screen.getByRole('radio', { name: 'Larva' })).toBeChecked();
  expect(screen.queryByRole('button', { name: 'Stage: Larva' })).toBeNull();
});

it('moves the screen reader to the title of a sheet that has opened', async () => {
  const { runtime, user } = await renderScreen(<StageField />);
  const setFocus = jest.spyOn(runtime.services.system, 'setScreenReaderFocus');

  await user.press(getButton('Stage: Larva'));
  await advanceTime(TRANSITION_DURATION_MS);

  expect(setFocus.mock.calls.map(([title]) => title.props.children)).toEqual(['Stage']);
});

it('closes a dropdown on a choice and shows it', async () => {
  const { user } = await openStageSheet();

  await user.press(screen.getByRole('radio', { name: 'Adult' }));

  expect(getButton('Stage: Adult')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it.each([
  ['Yes', true],
  ['Cancel', false],
])('answers a confirmation opened from a menu with "%s" as %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  const { user } = await renderScreen(<DeleteMenu onAnswer={onAnswer} />);

  for (const name of ['More actions', 'Delete', buttonName]) await user.press(getButton(name));

  expect(onAnswer.mock.calls).toEqual([[expected]]);
});

if (Platform.OS === 'android') {
  it('closes a sheet, and not its screen, on Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openStageSheet();
    const [, newestListener] = addListener.mock.lastCall;

    act(() => expect(newestListener()).toBe(true));

    expect(getButton('Stage: Larva')).toBeOnTheScreen();
  });
}
