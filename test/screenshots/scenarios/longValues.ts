import type { Page } from 'playwright-core';

import { grantCapability } from '../../acceptance/support/members';
import { SEPA_SUPPLIER } from '../../acceptance/support/payments';
import { sandbox } from '../../acceptance/support/stack';
import {
  approveAuthentication,
  fillField,
  openTab,
  pressButton,
} from '../../browser/helpers';
import type { CaptureState } from '../capture';
import { goBack, waitForText } from '../interactions';
import { signInNewMember } from '../members';
import { transformResponses } from '../responses';

const LONG_NAME =
  'Oberhuber Naturtextilien Handels- und Beteiligungsgesellschaft mbH';
const LONG_REFERENCE =
  'Invoices 2026-000481, 2026-000482 and 2026-000517, less credit note 2026-000033 for the damaged pallet';

export async function captureLongValues(
  page: Page,
  captureState: CaptureState,
) {
  await transformResponses(page, /^\/me$/, (user) => ({
    ...user,
    holderName: LONG_NAME,
    companyName: LONG_NAME,
  }));
  const { email, accounts } = await signInNewMember(page, {
    suppliers: [{ ...SEPA_SUPPLIER, name: LONG_NAME }],
  });
  await grantCapability(email, {
    rail: 'SEPA',
    currency: 'EUR',
    perTxLimit: '999999999',
    dailyLimit: '9999999999',
  });
  await sandbox.post('/control/deposits', {
    account: accounts.EUR.iban,
    amount: '98765432109.87',
    senderName: LONG_NAME,
    reference: LONG_REFERENCE,
  });
  await waitForText(page, /98,765/);
  await captureState('home');
  await pressButton(page, /^Euro/);
  await captureState('account');

  await openTab(page, 'Pay');
  await captureState('pay');
  await pressButton(page, /Oberhuber/);
  await fillField(page, 'Amount', '876543210.98');
  await fillField(page, 'Reference', LONG_REFERENCE);
  await captureState('payment-form');
  await pressButton(page, 'Review');
  await waitForText(page, 'Review payment');
  await captureState('review');
  await pressButton(page, 'Confirm');
  await approveAuthentication(page);
  await waitForText(page, 'On its way');
  await captureState('payment-status');
  await pressButton(page, 'Done');

  await openTab(page, 'Activity');
  await captureState('activity');
  await pressButton(page, /876,543,210/);
  await captureState('transaction');
  await goBack(page);
  await openTab(page, 'More');
  await captureState('more');
  await pressButton(page, 'Limits and coverage');
  await captureState('limits');
}
