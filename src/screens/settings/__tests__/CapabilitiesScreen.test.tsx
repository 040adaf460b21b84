import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createCapability } from '../../../../dev/api/routes/profile';
import { renderScreen } from '../../../../test/support/renderScreen';
import { CapabilitiesScreen } from '../CapabilitiesScreen';

function renderCapabilities(...capabilities) {
  const api = createInMemoryApi();
  api.profile.capabilities = capabilities.map(createCapability);
  return renderScreen(CapabilitiesScreen, { api });
}

test('shows the limits of an outgoing capability', async () => {
  await renderCapabilities({
    perTxLimit: '10000',
    dailyLimit: '50000',
    remainingDailyLimit: '47600',
  });

  expect(
    await screen.findByLabelText('Transaction limit: €10,000.00'),
  ).toBeVisible();
  expect(screen.getByLabelText('Daily limit: €50,000.00')).toBeVisible();
  expect(screen.getByLabelText('Left today: €47,600.00')).toBeVisible();
});

test.each(['in', 'both'])(
  'shows no limits for direction=%s if the user cannot send',
  async (direction) => {
    await renderCapabilities({ direction, canSend: false });

    await screen.findByText('EUR · Receive only');

    expect(screen.queryByText('Daily limit')).toBeNull();
  },
);

test('lists corridors by country name', async () => {
  await renderCapabilities({ rail: 'SWIFT', corridors: ['VN', 'IN'] });

  expect(await screen.findByText('India, Vietnam')).toBeVisible();
});

test('labels legacy coverage', async () => {
  await renderCapabilities({ legacy: true });

  expect(await screen.findByText('Legacy')).toBeVisible();
});

test('explains an empty list', async () => {
  await renderCapabilities();

  expect(await screen.findByText('Nothing is enabled yet')).toBeVisible();
});
