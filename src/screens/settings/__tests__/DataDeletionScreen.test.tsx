import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { DataDeletionScreen } from '../DataDeletionScreen';

test('shows the request after it is confirmed', async () => {
  await renderScreen(DataDeletionScreen);
  await pressButton('Request data deletion');

  await pressButton('Send request');

  expect(await screen.findByText(/Requested on/)).toBeVisible();
});

test('sends nothing if the confirmation is cancelled', async () => {
  const { api } = await renderScreen(DataDeletionScreen);
  await pressButton('Request data deletion');

  await pressButton('Cancel');

  expect(api.getRequests('requestDeletion')).toEqual([]);
});

test('withdraws an open request', async () => {
  const { api } = await renderScreen(DataDeletionScreen, {
    user: { deletionRequestedAt: '2026-03-02T09:00:00Z' },
  });

  await pressButton('Withdraw request');

  expect(api.profile.user.deletionRequestedAt).toBeNull();
});
