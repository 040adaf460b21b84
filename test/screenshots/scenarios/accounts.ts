import type { Page } from 'playwright-core';

import { fillField, openTab, pressButton, signIn } from '../../browser/helpers';
import type { CaptureState } from '../capture';
import {
  closeSheet,
  goBack,
  openMenuItem,
  selectOption,
  waitForText,
} from '../interactions';
import { signInNewMember } from '../members';

const TRANSACTION_SEARCHES = [
  ['processing', 'PI-1400', /PI-1400/],
  ['returned', 'Samples', /An Phu.*Returned$/],
  ['failed', 'FV/1381', /Kartonpol.*Failed$/],
  ['stablecoin', 'Estudio', /Estudio/],
] as const;

export async function captureHome(page: Page, captureState: CaptureState) {
  await signIn(page);
  await waitForText(page, 'Accounts');
  await captureState('home');
  await captureState('home-end', { isScrolledToEnd: true });
  await pressButton(page, /in flight/);
  await captureState('pending-transactions');
  await goBack(page);
  await pressButton(page, /^Euro/);
  await captureState('fiat-account');
  await goBack(page);
  await pressButton(page, /^USDC.*Base/);
  await captureState('wallet-account');
  await goBack(page);

  await pressButton(page, 'Quick actions');
  await captureState('quick-actions');
  await pressButton(page, /^Receive/);
  await captureState('receive-bank');
  await selectOption(page, 'Wallet');
  await captureState('receive-wallet');
  await goBack(page);
  await pressButton(page, 'Hide balances');
  await captureState('balances-hidden');
}

export async function captureActivity(page: Page, captureState: CaptureState) {
  await signIn(page);
  await openTab(page, 'Activity');
  await captureState('activity');
  await pressButton(page, /^Period/);
  await captureState('period-sheet');
  await closeSheet(page);

  for (const [name, searchText, rowName] of TRANSACTION_SEARCHES) {
    await fillField(page, 'Name or reference', searchText);
    await pressButton(page, rowName);
    await captureState(name);
    await captureState(`${name}-end`, { isScrolledToEnd: true });
    await goBack(page);
  }

  await fillField(page, 'Name or reference', 'no such supplier');
  await waitForText(page, 'No matching transactions');
  await captureState('no-matches');
}

export async function captureStatements(
  page: Page,
  captureState: CaptureState,
) {
  await signInNewMember(page);
  await openMenuItem(page, 'Statements');
  await captureState('form');
  await pressButton(page, /^Format/);
  await captureState('format-sheet');
  await closeSheet(page);
  await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Create statement'),
  ]);
  await captureState('history', { isScrolledToEnd: true });
}
