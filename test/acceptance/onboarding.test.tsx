import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  selectDate,
  signIn,
} from '../support/interactions';
import {
  createEmail,
  createMember,
  decideVerification,
} from './support/members';
import { renderAcceptanceApp } from './support/renderAcceptanceApp';
import { readOtp, runOps } from './support/stack';

async function enterInvitationCode(code: string) {
  await renderAcceptanceApp();
  await fillField('Invitation code', code);
  await pressButton('Continue');
}

async function submitBusinessVerification() {
  await fillField('Legal name', 'Mara Keller');
  await pressButton(/Date of birth/);
  await selectDate('1988-04-12');
  await pressButton('Continue');
  await fillField('Company name', 'Nordlicht Goods GmbH');
  await fillField('Registration number', 'HRB 123456');
  await pressButton('Continue');
  await pressButton(/Country/);
  await fillField('Search', 'Germany');
  await pressControl('radio', /Germany/);
  await fillField('City', 'Hamburg');
  await fillField('Street and number', 'Hafenstrasse 12');
  await pressButton('Continue');
  await pressButton('Take photo');
  await pressButton('Submit for verification');
}

test('rejects a revoked invitation and creates no account', async () => {
  const { id, code } = await runOps('invitation', 'create');
  await runOps('invitation', 'revoke', '--code', code);

  await enterInvitationCode(code);

  expect(await screen.findByText('Invitation not valid')).toBeVisible();
  expect(screen.queryByText('Create your account')).not.toBeOnTheScreen();
  expect(await runOps('invitation', 'list')).toContainEqual(
    expect.objectContaining({ id, usedBy: null }),
  );
});

test('takes an invited business from sign-up to verified', async () => {
  const email = createEmail();
  const { code } = await runOps('invitation', 'create');
  await enterInvitationCode(code.toLowerCase().replaceAll('-', ''));
  await fillField('Email', email);
  await fillField('Password', 'correct horse battery');
  await pressButton('Create account');
  await screen.findByText('Confirm your email');
  await fillField('One-time code', await readOtp(email));
  await submitBusinessVerification();
  await screen.findByText('We’re checking your details');

  await decideVerification(email, 'verified');

  expect(await screen.findByText('You’re verified')).toBeVisible();
});

test('skips the email step of Verification after a sign-up by one-time code', async () => {
  const email = createEmail();
  await enterInvitationCode((await runOps('invitation', 'create')).code);
  await fillField('Email', email);
  await pressButton('Use a one-time code');
  await pressButton('Email me a code');

  await fillField('One-time code', await readOtp(email));

  expect(await screen.findByText('About you')).toBeVisible();
});

test('shows the reason for a rejected verification', async () => {
  const { email, password } = await createMember({ state: 'pending' });
  await renderAcceptanceApp();
  await signIn(email, password);
  await screen.findByText('We’re checking your details');

  await decideVerification(email, 'rejected', 'document_expired');

  expect(await screen.findByText('Your ID has expired.')).toBeVisible();
});
