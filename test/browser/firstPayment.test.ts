import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { readOtp, runOps, sandbox } from '../acceptance/support/stack';
import {
  approveAuthentication,
  fillField,
  launchBrowser,
  openApp,
  openTab,
  pickIdPhoto,
  pressButton,
  selectCountry,
} from './helpers';

async function signUp(page: Page, email: string) {
  const { code } = await runOps('invitation', 'create');
  await fillField(page, 'Invitation code', code);
  await pressButton(page, 'Continue');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'correct horse battery');
  await pressButton(page, 'Create account');
  await pressButton(page, 'Not now');
  await page.getByLabel('One-time code').fill(await readOtp(email));
}

async function completeVerification(page: Page) {
  await fillField(page, 'Legal name', 'Mara Keller');
  await pressButton(page, 'Date of birth');
  await fillField(page, 'YYYY-MM-DD', '1988-04-12');
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  await fillField(page, 'Company name', 'Nordlicht Goods GmbH');
  await fillField(page, 'Registration number', 'HRB 123456');
  await pressButton(page, 'Continue');
  await selectCountry(page, 'Germany');
  await fillField(page, 'City', 'Hamburg');
  await fillField(page, 'Street and number', 'Hafenstrasse 12');
  await pressButton(page, 'Continue');
  await pickIdPhoto(page);
  await pressButton(page, 'Submit for verification');
  await page.getByText('You’re verified').waitFor();
  await pressButton(page, 'Go to Home');
}

async function receiveDeposit(page: Page, email: string) {
  await runOps(
    'capability',
    'set',
    `--email=${email}`,
    '--rail=SEPA',
    '--currency=EUR',
    '--direction=both',
    '--per-tx-limit=10000',
    '--daily-limit=20000',
  );
  await pressButton(page, /^Euro/);
  const iban = await page.getByText(/^[A-Z]{2}\d{2}( \w{1,4})+$/).innerText();
  await sandbox.post('/control/deposits', {
    account: iban.replaceAll(' ', ''),
    amount: '5000.00',
    senderName: 'Marketplace payout',
    reference: 'Week 1',
  });
  await page.getByRole('button', { name: /Marketplace payout/ }).waitFor();
}

async function addSupplier(page: Page) {
  await openTab(page, 'Pay');
  await pressButton(page, 'Add supplier');
  await fillField(page, 'Name', 'Linden Textiles');
  await selectCountry(page, 'Netherlands');
  await pressButton(page, 'Currency');
  await page.getByRole('radio', { name: 'Euro' }).click();
  await fillField(page, 'IBAN', 'nl91 abna 0417 1643 00');
  await pressButton(page, 'Save supplier');
}

async function paySupplier(page: Page, amount: string, reference: string) {
  await pressButton(page, /^Linden Textiles/);
  await fillField(page, 'Amount', amount);
  await fillField(page, 'Reference', reference);
  await pressButton(page, 'Review');
  await pressButton(page, 'Confirm');
  await approveAuthentication(page);
  await page.getByText('It’s arrived').waitFor();
  await pressButton(page, 'Done');
}

test('an invited business signs up, is verified, receives money and pays a supplier', async (context) => {
  const { data: config } = await sandbox.get('/control/config');
  await sandbox.patch('/control/config', { autoAdvance: true });
  context.after(() =>
    sandbox.patch('/control/config', { autoAdvance: config.autoAdvance }),
  );
  const browser = await launchBrowser();
  context.after(() => browser.close());
  const page = await openApp(browser);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const email = `member-${randomUUID()}@portolan.example`;

  await signUp(page, email);
  await completeVerification(page);
  await receiveDeposit(page, email);
  await addSupplier(page);
  await paySupplier(page, '1,240.50', 'INV-2041');

  await openTab(page, 'Activity');
  const rowText = await page
    .getByRole('button', { name: /INV-2041/ })
    .innerText();
  assert.match(rowText, /Linden Textiles.*€1,240\.50.*Completed/s);
  assert.deepEqual(pageErrors, []);
});
