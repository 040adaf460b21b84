import { waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/interactions';
import { renderWithProviders } from '../../../../test/support/renderScreen';
import { BiometricsOfferScreen } from '../BiometricsOfferScreen';

async function renderOffer({
  hasBiometrics = true,
  promptResult = 'success',
} = {}) {
  const onClose = jest.fn();
  const localAuthentication = {
    hasBiometrics: async () => hasBiometrics,
    authenticate: async () => promptResult,
  };
  const { api } = await renderWithProviders(
    <BiometricsOfferScreen onClose={onClose} />,
    { services: { localAuthentication } },
  );
  return { api, onClose };
}

test('enables biometrics after a successful prompt', async () => {
  const { api, onClose } = await renderOffer();

  await pressButton('Turn on biometrics');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(api.profile.user.biometricsEnabled).toBe(true);
});

test('changes nothing after a dismissed prompt', async () => {
  const { api } = await renderOffer({ promptResult: 'cancelled' });

  await pressButton('Turn on biometrics');

  expect(api.getRequests('updateProfile')).toEqual([]);
});

test('closes on a device without biometrics', async () => {
  const { onClose } = await renderOffer({ hasBiometrics: false });

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});
