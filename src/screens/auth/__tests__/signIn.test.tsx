import { screen } from '@testing-library/react-native';

import { OTP, PASSWORD } from '../../../../dev/api/routes/auth';
import { fillField, pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const EMAIL = 'mara@example.com';

async function openSignIn(options = {}) {
  const context = await renderApp({ isSignedIn: false, ...options });
  await pressButton('Sign in');
  await fillField('Email', EMAIL);
  return context;
}

async function submitPassword(password: string) {
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function requestOtp() {
  await pressButton('Use a one-time code');
  await pressButton('Email me a code');
}

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}

describe('with a password', () => {
  test('opens Home for a verified user', async () => {
    await openSignIn();

    await submitPassword(PASSWORD);

    expect(await findHomeTab()).toBeSelected();
  });

  test('opens Verification for an unverified user', async () => {
    await openSignIn({ user: { kycStatus: 'pending' } });

    await submitPassword(PASSWORD);

    expect(
      await screen.findByText('We’re checking your details'),
    ).toBeVisible();
  });

  test('sends the device ID and name', async () => {
    const { api, services } = await openSignIn();

    await submitPassword(PASSWORD);
    await findHomeTab();

    expect(api.getRequests('signIn')).toEqual([
      {
        signInRequest: {
          email: EMAIL,
          password: PASSWORD,
          deviceId: await services.deviceIdentity.getDeviceId(),
          deviceName: 'Test phone',
        },
      },
    ]);
  });

  test('shows an error for a wrong password', async () => {
    await openSignIn();

    await submitPassword('incorrect password');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The email or password isn’t right.',
    );
  });

  test('succeeds on a retry after a timeout', async () => {
    const { api } = await openSignIn();
    api.dropResponseOnce('signIn');
    await submitPassword(PASSWORD);
    await screen.findByText(/taking too long/);

    await pressButton('Sign in');

    expect(await findHomeTab()).toBeSelected();
  });
});

describe('with a one-time code', () => {
  test.each([OTP, '123 456'])(
    'signs in as soon as "%s" is entered',
    async (text) => {
      await openSignIn();
      await requestOtp();

      await fillField('One-time code', text);

      expect(await findHomeTab()).toBeSelected();
    },
  );

  test('shows an error for a wrong code', async () => {
    await openSignIn();
    await requestOtp();

    await fillField('One-time code', '000000');

    expect(await screen.findByText(/wrong or has expired/)).toBeVisible();
  });

  test('requests another code', async () => {
    const { api } = await openSignIn();
    await requestOtp();

    await pressButton('Send a new code');

    expect(api.getRequests('requestOtp')).toHaveLength(2);
  });

  test('keeps the email when the user goes back', async () => {
    await openSignIn();
    await requestOtp();
    await screen.findByLabelText('One-time code');

    await pressButton('Back');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('password reset', () => {
  test('sends the new password with the emailed code, and signs in', async () => {
    const { api } = await openSignIn();
    await pressButton('Forgot your password?');
    await fillField('New password', 'another long password');
    await pressButton('Email me a code');

    await fillField('One-time code', OTP);
    await findHomeTab();

    expect(api.getRequests('resetPassword')).toMatchObject([
      {
        passwordResetRequest: {
          email: EMAIL,
          newPassword: 'another long password',
          otp: OTP,
        },
      },
    ]);
  });
});
