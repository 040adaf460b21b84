import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/interactions';
import { restartApp } from '../support/renderApp';
import { createMember } from './support/members';
import { renderAcceptanceApp } from './support/renderAcceptanceApp';

const EURO_BALANCE = '€50,000.00';
const AS_OF_PATTERN = /as of .*\d:\d\d/;

let services;

beforeEach(async () => {
  ({ services } = await renderAcceptanceApp(await createMember()));
  await screen.findByText(EURO_BALANCE);
});

function setNetworkConnected(isConnected: boolean) {
  return act(async () => services.network.setConnected(isConnected));
}

test('Home shows cached data with its "as of" time after an offline cold start', async () => {
  await setNetworkConnected(false);

  await restartApp(services);

  expect(await screen.findByText(AS_OF_PATTERN)).toBeVisible();
  expect(screen.getByText(EURO_BALANCE)).toBeVisible();
});

test('Activity shows cached rows with their "as of" time after an offline cold start', async () => {
  await pressControl('tab', 'Activity');
  await screen.findByText(`+${EURO_BALANCE}`);
  await setNetworkConnected(false);

  await restartApp(services);
  await pressControl('tab', 'Activity');

  expect(await screen.findByText(`+${EURO_BALANCE}`)).toBeOnTheScreen();
  expect(screen.getByText(AS_OF_PATTERN)).toBeOnTheScreen();
});

test('Wallet loads offline without an earlier visit', async () => {
  await setNetworkConnected(false);

  await pressControl('tab', 'More');
  await pressButton('Wallet');

  expect(
    await screen.findByRole('button', { name: 'Create a wallet' }),
  ).toBeOnTheScreen();
});

test('Convert is disabled offline', async () => {
  await setNetworkConnected(false);

  await pressButton('Quick actions');

  expect(screen.getByRole('button', { name: 'Convert' })).toBeDisabled();
});

test('Convert is enabled again when the network returns', async () => {
  await setNetworkConnected(false);
  await restartApp(services);
  await pressButton('Quick actions');

  await setNetworkConnected(true);

  expect(
    await screen.findByRole('button', { name: 'Convert', disabled: false }),
  ).toBeOnTheScreen();
});
