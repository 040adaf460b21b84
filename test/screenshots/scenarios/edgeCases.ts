import type { Page } from 'playwright-core';

import { grantCapability } from '../../acceptance/support/members';
import { runOps } from '../../acceptance/support/stack';
import { openTab, pressButton, signIn } from '../../browser/helpers';
import type { CaptureState } from '../capture';
import { closeSheet, goBack, openMenuItem, waitForText } from '../interactions';
import { signInNewMember } from '../members';
import { rejectRequests, suspendRequests } from '../responses';

const DATA_PATH_PATTERN =
  /^\/(overview|accounts|transactions|suppliers|wallet|vaults|statements)/;

export async function captureEmptyStates(
  page: Page,
  captureState: CaptureState,
) {
  await signInNewMember(page, { state: 'verified' });
  await waitForText(page, 'Your accounts appear once enabled');
  await captureState('home');
  await pressButton(page, 'Quick actions');
  await captureState('quick-actions');
  await closeSheet(page);
  await openTab(page, 'Activity');
  await captureState('activity');
  await openMenuItem(page, 'Statements');
  await captureState('statements');
  await goBack(page);
  await pressButton(page, 'Limits and coverage');
  await captureState('limits');
}

export async function captureEmptyAccount(
  page: Page,
  captureState: CaptureState,
) {
  const { email } = await signInNewMember(page, { state: 'verified' });
  await grantCapability(email, { rail: 'SEPA', currency: 'EUR' });
  await pressButton(page, /^Euro/);
  await captureState('account', { isScrolledToEnd: true });
  await openTab(page, 'Pay');
  await captureState('pay');
  await openMenuItem(page, 'Suppliers');
  await captureState('suppliers');
  await goBack(page);

  await runOps('account', 'freeze', `--email=${email}`, '--currency=EUR');
  await openTab(page, 'Home');
  await goBack(page);
  await pressButton(page, /^Euro.*Frozen/);
  await captureState('frozen-account');
}

export async function captureLoadingStates(
  page: Page,
  captureState: CaptureState,
) {
  await suspendRequests(page, DATA_PATH_PATTERN);
  await signIn(page);
  await captureState('home', { isLoading: true });
  await openTab(page, 'Activity');
  await captureState('activity', { isLoading: true });
}

export async function captureErrorStates(
  page: Page,
  captureState: CaptureState,
) {
  await rejectRequests(page, DATA_PATH_PATTERN);
  await signIn(page);
  for (const tabName of ['Home', 'Activity', 'Pay']) {
    await openTab(page, tabName);
    await waitForText(page, 'Try again');
    await captureState(tabName.toLowerCase());
  }
  for (const itemName of ['Wallet', 'Vaults', 'Statements']) {
    await openMenuItem(page, itemName);
    await waitForText(page, 'Try again');
    await captureState(itemName.toLowerCase());
    await goBack(page);
  }
}

export async function captureOfflineStates(
  page: Page,
  captureState: CaptureState,
) {
  await signIn(page);
  await openTab(page, 'Pay');
  await waitForText(page, /Foshan/);
  await page.context().setOffline(true);
  await captureState('pay');
  await openTab(page, 'Activity');
  await captureState('activity');
  await openTab(page, 'Home');
  await captureState('home');
  await pressButton(page, 'Quick actions');
  await captureState('quick-actions');
  await closeSheet(page);
  await pressButton(page, /^Euro/);
  await captureState('account');
  await openMenuItem(page, 'Wallet');
  await captureState('wallet');
}
