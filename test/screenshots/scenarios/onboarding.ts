import type { Page } from 'playwright-core';

import logins from '../../../dev/logins.json';
import {
  createEmail,
  decideVerification,
} from '../../acceptance/support/members';
import { readOtp, runOps } from '../../acceptance/support/stack';
import {
  approveAuthentication,
  fillField,
  openTab,
  pickIdPhoto,
  pressButton,
  selectCountry,
  signIn,
} from '../../browser/helpers';
import type { CaptureState } from '../capture';
import { closeSheet, goBack, waitForText } from '../interactions';
import { transformResponses } from '../responses';

export async function captureSignIn(page: Page, captureState: CaptureState) {
  await captureState('welcome');
  await fillField(page, 'Invitation code', logins.revokedInvitationCode);
  await pressButton(page, 'Continue');
  await captureState('welcome-invalid-code');

  await pressButton(page, 'Sign in');
  await captureState('sign-in');
  await fillField(page, 'Email', 'nobody@portolan.example');
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Sign in');
  await captureState('sign-in-refused');
  await pressButton(page, 'Forgot your password?');
  await captureState('password-reset');
  await goBack(page);
  await pressButton(page, 'Use a one-time code');
  await pressButton(page, 'Email me a code');
  await page.getByLabel('One-time code').pressSequentially('123');
  await captureState('one-time-code');
}

export async function captureSignUp(page: Page, captureState: CaptureState) {
  const email = createEmail();
  const { code } = await runOps('invitation', 'create');
  await fillField(page, 'Invitation code', code);
  await pressButton(page, 'Continue');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'correct horse battery');
  await captureState('sign-up');
  await pressButton(page, 'Create account');
  await waitForText(page, 'Not now');
  await captureState('biometrics-offer');
  await pressButton(page, 'Turn on biometrics');
  await approveAuthentication(page);
  await waitForText(page, 'Confirm your email');
  await captureState('verification-email');
  await fillField(page, 'One-time code', await readOtp(email));

  await captureVerificationForm(page, captureState);
  await waitForText(page, 'We’re checking your details');
  await captureState('verification-pending');
  await decideVerification(email, 'verified');
  await waitForText(page, 'You’re verified');
  await captureState('verification-approved');

  await page.reload();
  await pressButton(page, 'Refuse');
  await captureState('locked');
}

async function captureVerificationForm(page: Page, captureState: CaptureState) {
  await fillField(page, 'Legal name', 'Mara Keller');
  await pressButton(page, 'Continue');
  await captureState('verification-person-error');
  await pressButton(page, /^Date of birth/);
  await fillField(page, 'YYYY-MM-DD', '1988-04-12');
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  await fillField(page, 'Company name', 'Keller Goods GmbH');
  await fillField(page, 'Registration number', 'HRB 123456');
  await captureState('verification-company');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Country');
  await captureState('country-sheet');
  await closeSheet(page);
  await selectCountry(page, 'Germany');
  await fillField(page, 'City', 'Hamburg');
  await fillField(page, 'Street and number', 'Hafenstrasse 12');
  await captureState('verification-address');
  await pressButton(page, 'Continue');
  await captureState('verification-photo');
  await pickIdPhoto(page);
  await pressButton(page, 'Submit for verification');
}

export async function captureUnverifiedMember(
  page: Page,
  captureState: CaptureState,
) {
  await signIn(page, logins.pending.email);
  await pressButton(page, 'Go to Home');
  await captureState('home');
  await pressButton(page, 'Quick actions');
  await captureState('quick-actions');
  await closeSheet(page);
  await openTab(page, 'Pay');
  await captureState('pay');

  await transformResponses(page, /^\/me$/, (user) => ({
    ...user,
    kycStatus: 'rejected',
    kycReason: 'document_expired',
  }));
  await page.reload();
  await pressButton(page, 'See why');
  await captureState('verification-rejected');
}
