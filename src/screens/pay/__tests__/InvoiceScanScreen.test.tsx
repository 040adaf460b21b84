import { screen } from '@testing-library/react-native';

import { pressButton, scanQrCode } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { SupplierFormScreen } from '../../suppliers/SupplierFormScreen';
import { InvoiceScanScreen } from '../InvoiceScanScreen';
import { PaymentFormScreen } from '../PaymentFormScreen';

const SAVED_IBAN = 'NL91ABNA0417164300';
const UNKNOWN_IBAN = 'DE89370400440532013000';

async function scanText(text: string) {
  await renderScreen(InvoiceScanScreen, {
    screens: {
      PaymentForm: PaymentFormScreen,
      SupplierForm: SupplierFormScreen,
    },
  });
  await scanQrCode(text);
}

function scanInvoice(iban: string) {
  return scanText(
    `BCD\n002\n1\nSCT\n\nLinden Textiles\n${iban}\nEUR249.90\n\n\nINV-88`,
  );
}

test('a saved IBAN opens the payment form with the amount and reference', async () => {
  await scanInvoice(SAVED_IBAN);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('249.90');
  expect(screen.getByLabelText('Reference')).toHaveDisplayValue('INV-88');
});

test('a saved name with an unknown IBAN gets a warning', async () => {
  await scanInvoice(UNKNOWN_IBAN);

  expect(await screen.findByText(/This IBAN is new to you/)).toBeOnTheScreen();
});

test('saving the scanned supplier continues to the payment', async () => {
  await scanInvoice(UNKNOWN_IBAN);

  await pressButton('Save supplier');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('249.90');
});

test('another kind of code gets an explanation', async () => {
  await scanText('https://example.com');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /isn’t a SEPA payment code/,
  );
});
