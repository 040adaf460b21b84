import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import {
  changeAppState,
  fillField,
  pressButton,
} from '../../../../test/support/interactions';
import { renderWithProviders } from '../../../../test/support/renderScreen';
import { AppLock } from '../AppLock';
import { PrivacyCover } from '../PrivacyCover';

const LOCK_TITLE = 'Portolan is locked';

function ReferenceInput() {
  const [text, setText] = useState('');
  return (
    <TextInput aria-label="Reference" value={text} onChangeText={setText} />
  );
}

/** The prompt at launch returns launchResult, and later prompts are dismissed. */
async function renderAppLock({
  isEnabled = true,
  launchResult = 'success',
} = {}) {
  const authenticate = jest
    .fn()
    .mockResolvedValueOnce(launchResult)
    .mockResolvedValue('cancelled');
  await renderWithProviders(
    <AppLock isEnabled={isEnabled}>
      <ReferenceInput />
    </AppLock>,
    { services: { localAuthentication: { authenticate } } },
  );
  if (launchResult === 'success') {
    await screen.findByLabelText('Reference');
  }
  return { authenticate };
}

async function simulateBackground(durationMs: number) {
  await changeAppState('background');
  const returnTime = Date.now() + durationMs;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(returnTime);
  await changeAppState('active');
  clock.mockRestore();
}

test('hides the content at launch until the prompt succeeds', async () => {
  await renderAppLock({ launchResult: 'cancelled' });

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
  expect(screen.queryByLabelText('Reference')).toBeNull();
});

test('explains how to recover from a lockout', async () => {
  await renderAppLock({ launchResult: 'locked_out' });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /unlock it with your passcode/,
  );
});

test.each([
  ['after a minute in the background', 60_000],
  ['if the clock was set back', -3_600_000],
])('locks %s', async (_description, durationMs) => {
  await renderAppLock();

  await simulateBackground(durationMs);

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

test('stays unlocked after 30 seconds in the background', async () => {
  await renderAppLock();

  await simulateBackground(30_000);

  expect(screen.getByLabelText('Reference')).toBeVisible();
});

test('never locks while biometrics are off', async () => {
  const { authenticate } = await renderAppLock({ isEnabled: false });

  await simulateBackground(3_600_000);

  expect(authenticate).not.toHaveBeenCalled();
});

test('keeps typed text across the lock', async () => {
  const { authenticate } = await renderAppLock();
  await fillField('Reference', 'INV-2041');
  await simulateBackground(60_000);
  authenticate.mockResolvedValue('success');

  await pressButton('Unlock');

  expect(await screen.findByLabelText('Reference')).toHaveDisplayValue(
    'INV-2041',
  );
});

test('covers the content in the background', async () => {
  await renderAppLock({ isEnabled: false });

  await changeAppState('background');

  expect(screen.queryByLabelText('Reference')).toBeNull();
});

test('covers the whole iOS window in the background', async () => {
  await renderAppLock({ isEnabled: false });

  await changeAppState('background');

  const overlay = screen.UNSAFE_getByType(FullWindowOverlay);
  expect(overlay.findAllByType(PrivacyCover)).toHaveLength(1);
});

test('ignores the inactive state of a biometric prompt', async () => {
  await renderAppLock();

  await changeAppState('inactive');

  expect(screen.getByLabelText('Reference')).toBeVisible();
});
