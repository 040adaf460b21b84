import type { Page } from 'playwright-core';

import {
  listPayments,
  SEPA_SUPPLIER,
  setTransferStatus,
} from '../../acceptance/support/payments';
import {
  approveAuthentication,
  fillField,
  openTab,
  pressButton,
  signIn,
} from '../../browser/helpers';
import type { CaptureState } from '../capture';
import {
  closeSheet,
  goBack,
  openQuickAction,
  selectOption,
  waitForText,
} from '../interactions';
import { signInNewMember } from '../members';
import { abortRequests } from '../responses';

const QUOTE_EXPIRY_TIMEOUT_MS = 45_000;

export async function capturePaymentForm(
  page: Page,
  captureState: CaptureState,
) {
  await signIn(page);
  await openTab(page, 'Pay');
  await captureState('pay');
  await pressButton(page, 'Scan invoice');
  await fillField(page, 'QR code content', 'not a payment code');
  await pressButton(page, 'Simulate scan');
  await captureState('invoice-scan-error');
  await goBack(page);

  await pressButton(page, /Foshan/);
  await captureState('form');
  await fillField(page, 'Amount', '1248');
  await waitForText(page, /^Costs/);
  await captureState('routes');
  await selectOption(page, /SWIFT from EUR/);
  await fillField(page, 'Reference', 'PI-1412');
  await captureState('form-end', { isScrolledToEnd: true });
  await pressButton(page, 'Review');
  await waitForText(page, 'Review payment');
  await captureState('review');
  await goBack(page);
  await fillField(page, 'Amount', '32000');
  await pressButton(page, 'Review');
  await captureState('limit-exceeded');
}

async function openReview(page: Page, supplierName: RegExp) {
  await openTab(page, 'Pay');
  await pressButton(page, supplierName);
  await fillField(page, 'Amount', '380');
  await fillField(page, 'Reference', 'INV-91');
  await pressButton(page, 'Review');
  await waitForText(page, 'Review payment');
}

export async function capturePaymentStatus(
  page: Page,
  captureState: CaptureState,
) {
  const member = await signInNewMember(page, {
    suppliers: [{ ...SEPA_SUPPLIER, name: 'Cedar Works Mismatch' }],
  });
  await openReview(page, /Cedar Works/);
  await pressButton(page, 'Confirm');
  await approveAuthentication(page);
  await waitForText(page, 'On its way');
  await captureState('processing');
  const [payment] = await listPayments(member);
  await setTransferStatus(payment.id, 'completed');
  await waitForText(page, 'It’s arrived');
  await captureState('completed');
  await pressButton(page, 'Done');

  await openReview(page, /Cedar Works/);
  await captureState('review-warnings');
  await abortRequests(page, /^\/payments$/);
  await pressButton(page, 'Confirm');
  await approveAuthentication(page);
  await waitForText(page, 'Check later');
  await captureState('outcome-unknown');
}

export async function captureConversion(
  page: Page,
  captureState: CaptureState,
) {
  await signIn(page);
  await openQuickAction(page, /^Convert/);
  await fillField(page, 'Amount', '500');
  await waitForText(page, 'You get about');
  await captureState('form');
  await pressButton(page, /^To/);
  await captureState('asset-sheet');
  await closeSheet(page);
  await pressButton(page, 'Review');
  await waitForText(page, 'Review conversion');
  await captureState('review');
  await page
    .getByText('Quote expired')
    .waitFor({ timeout: QUOTE_EXPIRY_TIMEOUT_MS });
  await pressButton(page, 'Confirm');
  await captureState('quote-expired');
}
