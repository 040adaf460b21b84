import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  openTab,
  pressButton,
  signIn,
} from '../support/interactions';
import { createMember } from './support/members';
import { renderAcceptanceApp } from './support/renderAcceptanceApp';
import { API_URL, createHttpClient, readOtp } from './support/stack';

async function getProfileStatusCode({ http }) {
  return (await http.get('/me', { validateStatus: null })).status;
}

test('a new phone signs out a lost one after the emailed code', async () => {
  const member = await createMember();
  const { services } = await renderAcceptanceApp();
  await signIn(member.email, member.password);
  await openTab('More');
  await pressButton(/Settings/);
  await pressButton(/Devices/);
  await pressButton(/Development device/);
  await fillField('One-time code', await readOtp(member.email));

  await pressButton('Sign out device');
  await waitFor(() => expect(services.snackbar.showMessage).toHaveBeenCalled());

  expect(await getProfileStatusCode(member)).toBe(401);
});

test('a revoked device returns to Welcome without user input', async () => {
  const member = await createMember();
  const [device] = (await member.http.get('/devices')).data.items;
  await renderAcceptanceApp(member);
  await screen.findByRole('tab', { name: 'Home' });

  await member.http.delete(`/devices/${device.id}`);

  expect(await screen.findByText(/This device was signed out/)).toBeVisible();
});

test('a password reset signs this device in and the other one out', async () => {
  const member = await createMember();
  await renderAcceptanceApp();
  await pressButton('Sign in');
  await fillField('Email', member.email);
  await pressButton('Forgot your password?');
  await fillField('New password', 'another long password');
  await pressButton('Email me a code');

  await fillField('One-time code', await readOtp(member.email));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(await getProfileStatusCode(member)).toBe(401);
});

test('the session survives a refresh whose response was lost', async () => {
  const member = await createMember();
  await createHttpClient(API_URL, member.refreshToken).post('/auth/refresh');

  await renderAcceptanceApp({ ...member, accessToken: 'invalid' });

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
