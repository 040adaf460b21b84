import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  INVITATION_CODE,
  OTP,
  PASSWORD,
} from '../../../../dev/api/routes/auth';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const EMAIL = 'new@example.com';
const INVITATION_LINK = `portolan://invite/${INVITATION_CODE}`;

async function enterInvitationCode(code: string) {
  const context = await renderApp({ isSignedIn: false });
  await fillField('Invitation code', code);
  await pressButton('Continue');
  return context;
}

async function submitSignUp({ email = EMAIL, password = PASSWORD } = {}) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

describe('Welcome', () => {
  test('rejects an unknown code', async () => {
    await enterInvitationCode('AAAA-AAAA-AAAA');

    expect(await screen.findByText('Invitation not valid')).toBeVisible();
  });

  test('does not report a code as invalid when the server is unreachable', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.isReachable = false;
    await fillField('Invitation code', INVITATION_CODE);

    await pressButton('Continue');

    expect(await screen.findByText(/can’t reach Portolan/)).toBeVisible();
    expect(screen.queryByText('Invitation not valid')).toBeNull();
  });

  test('fills in the code from an invitation link', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(INVITATION_LINK);

    await renderApp({ isSignedIn: false });

    expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue(
      INVITATION_CODE,
    );
  });

  test('extracts the code from a pasted invitation link', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    await services.clipboard.setText(` ${INVITATION_LINK}\n`);

    await pressButton('Paste');

    expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue(
      INVITATION_CODE,
    );
  });
});

describe('Sign up', () => {
  test('sends the invitation code and the chosen account type', async () => {
    const { api } = await enterInvitationCode(INVITATION_CODE);
    await pressControl('radio', 'Individual');

    await submitSignUp();
    await screen.findByText('Confirm your email');

    expect(api.getRequests('signUp')).toMatchObject([
      {
        signUpRequest: {
          invitationCode: INVITATION_CODE,
          type: 'individual',
          email: EMAIL,
        },
      },
    ]);
  });

  test.each([
    [{ email: 'new@example' }, 'Enter a valid email address.'],
    [{ password: 'short' }, 'Use at least 10 characters.'],
  ])('sends no request for %j', async (values, expectedMessage) => {
    const { api } = await enterInvitationCode(INVITATION_CODE);

    await submitSignUp(values);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(api.getRequests('signUp')).toEqual([]);
  });

  test('returns from the code to the email field if the email is taken', async () => {
    const { api } = await enterInvitationCode(INVITATION_CODE);
    api.failOnce('signUp', 422, 'validation_failed', {
      fields: { email: 'email_taken' },
    });
    await fillField('Email', EMAIL);
    await pressButton('Use a one-time code');
    await pressButton('Email me a code');

    await fillField('One-time code', OTP);

    expect(await screen.findByText(/already has an account/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});
