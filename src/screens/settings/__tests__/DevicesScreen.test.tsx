import { screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createDevice } from '../../../../dev/api/routes/profile';
import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { DevicesScreen } from '../DevicesScreen';

function renderDevices() {
  const api = createInMemoryApi();
  api.profile.devices.push(
    createDevice({ id: 'device-2', name: 'Pixel 8', isCurrent: false }),
  );
  return renderScreen(DevicesScreen, { api });
}

test('removes another device after its sign-out is confirmed', async () => {
  const { api } = await renderDevices();
  await pressButton(/Pixel 8/);

  await pressButton('Sign out device');

  await waitFor(() =>
    expect(screen.queryByText('Pixel 8')).not.toBeOnTheScreen(),
  );
  expect(api.getRequests('revokeDevice')).toEqual([{ deviceId: 'device-2' }]);
});

test('reports a failed sign-out', async () => {
  const { api } = await renderDevices();
  api.failOnce('revokeDevice', 500, 'server_error');
  await pressButton(/Pixel 8/);

  await pressButton('Sign out device');

  expect(await screen.findByRole('alert')).toHaveTextContent(/having trouble/);
});

test('offers no remote sign-out for the current device', async () => {
  await renderDevices();

  await screen.findByText('This device');

  expect(screen.queryByRole('button', { name: /Test phone/ })).toBeNull();
});
