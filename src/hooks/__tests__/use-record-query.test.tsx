import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { QueryFallback } from '@/components/ui/query-states';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

import { renderScreen } from '../../../test/support/render-screen';
import { useRecordQuery } from '../use-record-query';

function SearchScreen({ operation }) {
  const [searchText, setSearchText] = useState('');
  const query = useRecordQuery(operation, { searchText });
  return (
    <>
      <TextField label="Search" value={searchText} onChangeText={setSearchText} />
      {query.data ? <Text>{query.data}</Text> : <QueryFallback query={query} />}
    </>
  );
}

/** Renders a query whose requests stay pending until the test settles them. */
async function renderQuery() {
  const requests = [];
  const operation = (_context, input) =>
    new Promise((resolve, reject) => requests.push({ input, resolve, reject }));
  const app = await renderScreen(<SearchScreen operation={operation} />);
  return {
    ...app,
    requests,
    answerRequest: (index, data) => act(async () => requests[index].resolve(data)),
    changeRecords: () =>
      act(async () => app.runtime.stores.recordRevision$.set((value) => value + 1)),
  };
}

it('loads once for an input that is equal on every render', async () => {
  const { requests, answerRequest } = await renderQuery();

  await answerRequest(0, 'first');

  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it('keeps the previous data until a reload answers', async () => {
  const { answerRequest, changeRecords } = await renderQuery();
  await answerRequest(0, 'first');

  await changeRecords();
  expect(screen.getByText('first')).toBeOnTheScreen();

  await answerRequest(1, 'second');
  expect(screen.getByText('second')).toBeOnTheScreen();
});

it('ignores a late answer to an earlier input', async () => {
  const { user, requests, answerRequest } = await renderQuery();
  await user.type(screen.getByLabelText('Search'), 'a');

  await answerRequest(1, 'current');
  await answerRequest(0, 'stale');

  expect(requests[1].input).toEqual({ searchText: 'a' });
  expect(screen.getByText('current')).toBeOnTheScreen();
});

it('postpones reloads until its screen is focused again', async () => {
  const { requests, answerRequest, changeRecords, openOtherScreen, goBack } = await renderQuery();
  await answerRequest(0, 'first');
  await openOtherScreen();

  await changeRecords();
  await changeRecords();
  expect(requests).toHaveLength(1);

  await goBack();
  expect(requests).toHaveLength(2);
});

it('does not reload on return when no record changed', async () => {
  const { requests, answerRequest, openOtherScreen, goBack } = await renderQuery();
  await answerRequest(0, 'first');

  await openOtherScreen();
  await goBack();

  expect(requests).toHaveLength(1);
});

it('can be retried after a failure', async () => {
  const { user, requests, answerRequest } = await renderQuery();
  await act(async () => requests[0].reject(new Error('read failed')));

  await user.press(screen.getByRole('button', { name: 'Try again' }));
  await answerRequest(1, 'recovered');

  expect(screen.getByText('recovered')).toBeOnTheScreen();
});
