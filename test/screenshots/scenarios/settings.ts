import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { readOtp } from '../../acceptance/support/stack';
import { fillField, openTab, pressButton, signIn } from '../../browser/helpers';
import type { CaptureState } from '../capture';
import { closeSheet, goBack, openMenuItem, waitForText } from '../interactions';
import { signInNewMember } from '../members';

const SHEET_ROWS = {
  currency: /^Display currency/,
  appearance: /^Appearance/,
  language: /^Language/,
  'sign-out': /^Sign out/,
};

const SCREEN_ROWS = {
  profile: /^Profile/,
  limits: /^Limits/,
  password: /^Change password/,
  legal: /^Legal/,
  deletion: /^Delete my data/,
};

export async function captureSettings(page: Page, captureState: CaptureState) {
  await signIn(page);
  await openTab(page, 'More');
  await captureState('more');
  await pressButton(page, 'Settings');
  await captureState('settings');
  await captureState('settings-end', { isScrolledToEnd: true });

  for (const [name, rowName] of Object.entries(SHEET_ROWS)) {
    await pressButton(page, rowName);
    await captureState(`${name}-sheet`);
    await closeSheet(page);
  }
  for (const [name, rowName] of Object.entries(SCREEN_ROWS)) {
    await pressButton(page, rowName);
    await captureState(name);
    await goBack(page);
  }
}

export async function captureNewDevice(page: Page, captureState: CaptureState) {
  const { email } = await signInNewMember(page, { deviceId: randomUUID() });
  await openMenuItem(page, 'Settings');
  await pressButton(page, /^Devices/);
  await captureState('devices');
  await pressButton(page, 'Confirm this device');
  await captureState('confirmation');
  await fillField(page, 'One-time code', await readOtp(email));
  await page.getByLabel('One-time code').waitFor({ state: 'detached' });
  await goBack(page);

  await pressButton(page, /^Delete my data/);
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Send request');
  await waitForText(page, 'Withdraw request');
  await captureState('deletion-requested');
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Home');
  await captureState('security-hold');
}
