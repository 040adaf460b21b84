import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { MenuScreen } from '../MenuScreen';

test.each([
  ['Nordlicht Goods GmbH', 'Profile'],
  ['Suppliers', 'Suppliers'],
  ['Wallet', 'Wallet'],
  ['Vaults', 'Vaults'],
  ['Statements', 'Statements'],
  ['Settings', 'Settings'],
  ['Limits and coverage', 'Capabilities'],
  ['Legal notices', 'Legal'],
])('"%s" opens %s', async (label, expectedRoute) => {
  const { onNavigate } = await renderScreen(MenuScreen);

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
});

test('omits the features without a capability', async () => {
  const api = createInMemoryApi();
  api.overview.wallet = null;

  await renderScreen(MenuScreen, { api, user: { features: {} } });

  await screen.findByText('Statements');
  expect(screen.queryAllByText(/Suppliers|Wallet|Vaults/)).toEqual([]);
});

test('keeps a connected wallet reachable without the capability', async () => {
  await renderScreen(MenuScreen, { user: { features: {} } });

  expect(await screen.findByText('Wallet')).toBeVisible();
});
