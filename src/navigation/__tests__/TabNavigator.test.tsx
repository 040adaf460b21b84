import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

const UNVERIFIED_USER = { kycStatus: 'pending', features: {} };
const RECEIVE_ONLY_USER = { features: { canReceive: true } };

describe('Pay tab', () => {
  test('is present before verification', async () => {
    await renderApp({ user: UNVERIFIED_USER });

    expect(await screen.findByRole('tab', { name: 'Pay' })).toBeVisible();
  });

  test('is absent without an outgoing capability', async () => {
    await renderApp({ user: RECEIVE_ONLY_USER });

    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.queryByRole('tab', { name: 'Pay' })).toBeNull();
  });
});

describe('quick actions', () => {
  test('"Pay a supplier" selects the Pay tab', async () => {
    await renderApp();

    await pressButton('Quick actions');
    await pressButton('Pay a supplier');

    expect(await screen.findByRole('tab', { name: 'Pay' })).toBeSelected();
  });

  test('an action without a capability is absent', async () => {
    await renderApp({ user: RECEIVE_ONLY_USER });

    await pressButton('Quick actions');

    expect(screen.getByRole('button', { name: 'Receive' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Convert' })).toBeNull();
  });

  test('an action is disabled with its reason before verification', async () => {
    await renderApp({ user: UNVERIFIED_USER });

    await pressButton('Quick actions');

    expect(
      screen.getByRole('button', { name: 'Convert', disabled: true }),
    ).toHaveTextContent(/once your identity is verified/);
  });

  test('Receive works offline', async () => {
    const { services } = await renderApp();
    await screen.findByText('Euro');
    await act(async () => services.network.setConnected(false));

    await pressButton('Quick actions');
    await pressButton('Receive');

    expect(
      await screen.findByText('DE89 3704 0044 0532 0130 00'),
    ).toBeVisible();
  });
});
