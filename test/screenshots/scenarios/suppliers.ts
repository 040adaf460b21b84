import path from 'node:path';

import type { Page } from 'playwright-core';

import {
  SEPA_SUPPLIER,
  SWIFT_SUPPLIER,
} from '../../acceptance/support/payments';
import {
  approveAuthentication,
  openTab,
  pickFile,
  pressButton,
} from '../../browser/helpers';
import type { CaptureState } from '../capture';
import {
  closeSheet,
  goBack,
  openMenuItem,
  selectOption,
  waitForText,
} from '../interactions';
import { signInNewMember } from '../members';

const CSV_PATH = path.join(__dirname, 'payments.csv');

export async function captureSuppliers(page: Page, captureState: CaptureState) {
  await signInNewMember(page, { suppliers: [SEPA_SUPPLIER, SWIFT_SUPPLIER] });
  await openMenuItem(page, 'Suppliers');
  await captureState('list');
  await pressButton(page, /Harbor Packaging/);
  await captureState('edit');
  await pressButton(page, 'Delete supplier');
  await captureState('delete-sheet');
  await closeSheet(page);
  await goBack(page);

  await pressButton(page, 'Add supplier');
  await captureState('add');
  await selectOption(page, 'Both');
  await pressButton(page, 'Save supplier');
  await captureState('add-errors', { isScrolledToEnd: true });
  await goBack(page);
  await captureState('discard-sheet');
  await closeSheet(page, 'Discard');

  await pressButton(page, 'Import CSV');
  await captureState('import');
  await pickFile(page, 'Choose a CSV file', CSV_PATH);
  await waitForText(page, /suppliers? added/);
  await captureState('import-result');
}

export async function captureBatches(page: Page, captureState: CaptureState) {
  await signInNewMember(page, { suppliers: [SEPA_SUPPLIER] });
  await openTab(page, 'Pay');
  await pressButton(page, 'Pay many');
  await captureState('empty');
  await pressButton(page, 'Choose suppliers');
  await page.getByRole('checkbox', { name: /Linden/ }).click();
  await captureState('suppliers');
  await pressButton(page, /^Continue with/);
  await captureState('amounts');
  await goBack(page);
  await goBack(page);

  await pickFile(page, 'Import a CSV file', CSV_PATH);
  await waitForText(page, 'Review batch');
  await captureState('review-errors');
  await pressButton(page, /Alder Print/);
  await captureState('row-errors');
  await pressButton(page, 'Remove');
  await waitForText(page, 'Confirm 4 payments');
  await captureState('review');
  await captureState('review-end', { isScrolledToEnd: true });
  await pressButton(page, 'Confirm 4 payments');
  await approveAuthentication(page);
  await waitForText(page, 'Payments completed');
  await captureState('progress');
  await goBack(page);
  await captureState('history', { isScrolledToEnd: true });
}
