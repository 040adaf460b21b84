import { act, screen } from '@testing-library/react-native';

import { OTP } from '../../../../dev/api/routes/auth';
import {
  fillField,
  pressButton,
  pressControl,
  selectDate,
} from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { VerificationScreen } from '../VerificationScreen';

const NEW_USER = {
  type: 'individual',
  kycStatus: 'none',
  legalName: null,
  companyName: null,
  country: null,
  city: null,
  addressLine: null,
};

function renderVerification(userOverrides = {}) {
  return renderScreen(VerificationScreen, {
    user: { ...NEW_USER, ...userOverrides },
  });
}

async function completePersonStep(dateOfBirth = '1988-04-12') {
  await fillField('Legal name', 'Mara Keller');
  await pressButton(/Date of birth/);
  await selectDate(dateOfBirth);
  await pressButton('Continue');
}

async function openPhotoStep() {
  const context = await renderVerification();
  await completePersonStep();
  await pressButton(/Country/);
  await pressControl('radio', /Austria/);
  await fillField('City', 'Graz');
  await fillField('Street and number', 'Lendkai 4');
  await pressButton('Continue');
  return context;
}

test('starts with the emailed code on an unconfirmed device', async () => {
  await renderVerification({ isDeviceVerified: false });

  await fillField('One-time code', OTP);

  expect(await screen.findByText('About you')).toBeVisible();
});

test('asks a business for its company details', async () => {
  await renderVerification({ type: 'business' });

  await completePersonStep();

  expect(await screen.findByLabelText('Registration number')).toBeVisible();
});

test('rejects a user under 18', async () => {
  await renderVerification();

  await completePersonStep(`${new Date().getFullYear() - 17}-01-01`);

  expect(await screen.findByText(/at least 18/)).toBeVisible();
});

test('submits the values of every step', async () => {
  const { api } = await openPhotoStep();
  await pressButton('Take photo');

  await pressButton('Submit for verification');
  await screen.findByText('We’re checking your details');

  expect(api.getRequests('submitKyc')).toMatchObject([
    {
      kycRequest: {
        legalName: 'Mara Keller',
        dateOfBirth: '1988-04-12',
        country: 'AT',
        city: 'Graz',
        addressLine: 'Lendkai 4',
        photo: expect.any(Blob),
      },
    },
  ]);
});

test('requires a photo after a cancelled picker', async () => {
  const { services } = await openPhotoStep();
  services.photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });
  await pressButton('Choose from library');

  await pressButton('Submit for verification');

  expect(await screen.findByText('Add a photo of your ID.')).toBeVisible();
});

test('offers the system settings after a denied camera permission', async () => {
  const { services } = await openPhotoStep();
  services.photoPicker.pickPhoto.mockResolvedValue({
    status: 'permission_denied',
  });

  await pressButton('Take photo');

  expect(
    await screen.findByRole('button', { name: 'Open phone settings' }),
  ).toBeVisible();
});

test('returns to the step whose field the server rejects', async () => {
  const { api } = await openPhotoStep();
  api.failOnce('submitKyc', 422, 'validation_failed', {
    fields: { legalName: 'too_long' },
  });
  await pressButton('Take photo');

  await pressButton('Submit for verification');

  expect(await screen.findByText('This is too long.')).toBeVisible();
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Mara Keller');
});

test('keeps the values for a retry after a server error', async () => {
  const { api } = await openPhotoStep();
  api.failOnce('submitKyc', 500, 'server_error');
  await pressButton('Take photo');
  await pressButton('Submit for verification');
  await screen.findByText(/having trouble/);

  await pressButton('Submit for verification');

  expect(await screen.findByText('We’re checking your details')).toBeVisible();
});

test('shows the decision when the server announces it', async () => {
  const { api } = await renderVerification({ kycStatus: 'pending' });
  api.profile.user.kycStatus = 'verified';

  act(() => api.emitEvent('resource.changed', { tag: 'Profile' }));

  expect(await screen.findByText('You’re verified')).toBeVisible();
});

test.each([
  ['document_expired', 'Your ID has expired.'],
  ['unlisted_partner_code', 'The details you sent couldn’t be confirmed.'],
  [
    'The company is not in the register.',
    'The company is not in the register.',
  ],
])('explains the rejection reason "%s"', async (kycReason, expectedText) => {
  await renderVerification({ kycStatus: 'rejected', kycReason });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('starts a resubmission from the earlier details', async () => {
  await renderVerification({ kycStatus: 'rejected', legalName: 'Mara Keller' });

  await pressButton('Submit again');

  expect(await screen.findByLabelText('Legal name')).toHaveDisplayValue(
    'Mara Keller',
  );
});
