import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl } from './interactions';

export async function selectOption(
  fieldLabel: string,
  optionName: string | RegExp,
) {
  await pressButton(fieldLabel);
  await pressControl('radio', optionName);
}

/** Fills the supplier form up to the payment details. */
export async function fillSupplierIdentity(
  name: string,
  currencyName = 'Euro',
) {
  await fillField('Name', name);
  await pressButton('Country');
  await fillField('Search', 'Netherlands');
  await pressControl('radio', 'Netherlands');
  await selectOption('Currency', currencyName);
}

export async function openPaymentForm(supplierName = 'Linden Textiles') {
  await openTab('Pay');
  await pressButton(supplierName);
}

/** Goes from any tab to the review of a payment. */
export async function reviewPayment(amount: string, supplierName?: string) {
  await openPaymentForm(supplierName);
  await fillField('Amount', amount);
  await pressButton('Review');
  await screen.findByRole('heading', { name: 'Review payment' });
}
