import { screen, waitFor } from '@testing-library/react-native';

import { OTP, PASSWORD } from '../../../../dev/api/routes/auth';
import { fillField, pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { PasswordChangeScreen } from '../PasswordChangeScreen';

const NEW_PASSWORD = 'another long password';
const EXPECTED_REQUEST = {
  passwordChangeRequest: {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  },
};

async function submitPasswords() {
  await fillField('Current password', PASSWORD);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');
}

test('sends the current and the new password', async () => {
  const { api } = await renderScreen(PasswordChangeScreen);

  await submitPasswords();

  expect(api.getRequests('changePassword')).toEqual([EXPECTED_REQUEST]);
});

test('reports a wrong current password', async () => {
  const { api } = await renderScreen(PasswordChangeScreen);
  api.failOnce('changePassword', 422, 'validation_failed', {
    fields: { currentPassword: 'password_incorrect' },
  });

  await submitPasswords();

  expect(
    await screen.findByText('This isn’t your current password.'),
  ).toBeVisible();
});

test('asks for no current password if the user has none', async () => {
  await renderScreen(PasswordChangeScreen, { user: { hasPassword: false } });

  await screen.findByText('Set a password');

  expect(screen.queryByLabelText('Current password')).toBeNull();
});

describe('on an unconfirmed device', () => {
  async function submitFromUnconfirmedDevice() {
    const { api } = await renderScreen(PasswordChangeScreen, {
      user: { isDeviceVerified: false },
    });
    api.failOnce('changePassword', 403, 'device_not_verified');
    await submitPasswords();
    await screen.findByText('Confirm this device');
    return api;
  }

  test('repeats the request after the emailed code', async () => {
    const api = await submitFromUnconfirmedDevice();

    await fillField('One-time code', OTP);

    await waitFor(() =>
      expect(api.getRequests('changePassword')).toEqual([
        EXPECTED_REQUEST,
        EXPECTED_REQUEST,
      ]),
    );
  });

  test('keeps the typed password if the user declines', async () => {
    await submitFromUnconfirmedDevice();

    await pressButton('Back');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Confirm this device/,
    );
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      NEW_PASSWORD,
    );
  });
});
