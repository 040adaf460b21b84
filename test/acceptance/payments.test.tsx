import { setTimeout as sleep } from 'node:timers/promises';

import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { addAmounts, compareAmounts } from '../../src/utils/amounts';
import { fillField, openTab, pressButton } from '../support/interactions';
import {
  fillSupplierIdentity,
  openPaymentForm,
  reviewPayment,
} from '../support/payments';
import { restartApp } from '../support/renderApp';
import { createMember, grantCapability } from './support/members';
import {
  blockForever,
  fetchBalance,
  interceptResponses,
  listPayments,
  SEPA_SUPPLIER,
  setTransferStatus,
  SWIFT_SUPPLIER,
} from './support/payments';
import { renderAcceptanceApp } from './support/renderAcceptanceApp';

async function renderWithSupplier(
  supplier = SEPA_SUPPLIER,
  memberOptions = {},
) {
  const member = await createMember(memberOptions);
  await member.http.post('/suppliers', supplier);
  const { services } = await renderAcceptanceApp(member);
  return { member, services };
}

async function expectOneDebit(member) {
  const payments = await listPayments(member);
  expect(payments).toHaveLength(1);
  const { data: payment } = await member.http.get(
    `/transactions/${payments[0].id}`,
  );
  const balance = await fetchBalance(member, 'EUR');
  expect(
    compareAmounts(
      addAmounts(balance, payment.total),
      member.accounts.EUR.balance,
    ),
  ).toBe(0);
}

test('before verification, Pay shows the banner and a disabled send button', async () => {
  await renderAcceptanceApp(await createMember({ state: 'pending' }));

  await openTab('Pay');

  expect(
    await screen.findByRole('button', { name: 'Send a payment' }),
  ).toBeDisabled();
  expect(screen.getByText('Verification in progress')).toBeOnTheScreen();
});

test('a supplier with a wrong IBAN checksum gets an error and is not saved', async () => {
  const member = await createMember();
  await renderAcceptanceApp(member);
  await openTab('Pay');
  await pressButton('Add supplier');
  await fillSupplierIdentity('Linden Textiles');

  await fillField('IBAN', 'NL92ABNA0417164300');
  await pressButton('Save supplier');

  expect(await screen.findByText(/This IBAN isn’t valid/)).toBeOnTheScreen();
  expect((await member.http.get('/suppliers')).data.items).toEqual([]);
});

test('confirming after 31 seconds asks for a new quote and submits nothing', async () => {
  const { member } = await renderWithSupplier();
  await reviewPayment('100');

  await act(() => sleep(31_000));
  await pressButton('Confirm');

  expect(
    await screen.findByRole('button', { name: 'Get a new quote' }),
  ).toBeOnTheScreen();
  expect(await listPayments(member)).toEqual([]);
});

test('12,000 is blocked by a limit of 10,000 per payment', async () => {
  const { member } = await renderWithSupplier();
  await grantCapability(member.email, {
    rail: 'SEPA',
    currency: 'EUR',
    perTxLimit: '10000',
  });
  await openPaymentForm();

  await fillField('Amount', '12000');
  await pressButton('Review');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is over your limit of €10,000.00 per payment.',
  );
  expect(await listPayments(member)).toEqual([]);
});

describe('SWIFT', () => {
  test('is offered to a business with the corridor', async () => {
    await renderWithSupplier(SWIFT_SUPPLIER);

    await openPaymentForm(SWIFT_SUPPLIER.name);

    expect(
      await screen.findByRole('radio', { name: 'SWIFT from USD' }),
    ).toBeChecked();
  });

  test.each([
    ['an individual', 'individual', 'HK'],
    ['a business without the corridor', 'business', 'BR'],
  ])('is absent for %s', async (_description, type, country) => {
    await renderWithSupplier({ ...SWIFT_SUPPLIER, country }, { type });

    await openPaymentForm(SWIFT_SUPPLIER.name);

    expect(
      await screen.findByText('No way to pay this supplier yet'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/SWIFT/)).not.toBeOnTheScreen();
  });
});

test('the Activity row completes when the partner reports completion', async () => {
  const { member } = await renderWithSupplier();
  await reviewPayment('100');
  await pressButton('Confirm');
  await pressButton('Done');
  await openTab('Activity');
  const getRow = () => screen.getByRole('button', { name: /Linden Textiles/ });
  await waitFor(() =>
    expect(getRow()).toHaveTextContent(/Submitted|Processing/),
  );
  const [payment] = await listPayments(member);

  await setTransferStatus(payment.id, 'completed');

  await waitFor(() => expect(getRow()).toHaveTextContent(/Completed/));
});

test('the review shows the reference as the bank will carry it', async () => {
  await renderWithSupplier();
  await openPaymentForm();

  await fillField('Amount', '100');
  await fillField('Reference', 'Größe 12 €');
  await pressButton('Review');

  expect(
    await screen.findByLabelText('Reference: Grosse 12 EUR'),
  ).toBeOnTheScreen();
});

test('repeating a payment leads to a duplicate warning', async () => {
  const { member } = await renderWithSupplier();
  await reviewPayment('100');
  await pressButton('Confirm');
  await pressButton('Details');
  const [payment] = await listPayments(member);
  await setTransferStatus(payment.id, 'completed');

  await pressButton('Pay again');
  await pressButton('Review');

  expect(
    await screen.findByText('You may have paid this already'),
  ).toBeOnTheScreen();
});

describe('a payment whose response is lost', () => {
  test('is debited once after a timeout', async () => {
    const { member, services } = await renderWithSupplier();
    interceptResponses(
      services,
      /^\/payments$/,
      jest
        .fn()
        .mockRejectedValueOnce(
          new AxiosError('Request timed out', AxiosError.ETIMEDOUT),
        ),
    );
    await reviewPayment('100');

    await pressButton('Confirm');

    expect(
      await screen.findByRole('heading', { name: 'On its way' }),
    ).toBeOnTheScreen();
    await expectOneDebit(member);
  });

  test('is debited once after a restart', async () => {
    const { member, services } = await renderWithSupplier();
    const handleResponse = jest.fn().mockImplementationOnce(blockForever);
    interceptResponses(services, /^\/payments$/, handleResponse);
    await reviewPayment('100');
    await pressButton('Confirm');
    await waitFor(() => expect(handleResponse).toHaveBeenCalled());

    await restartApp(services);

    expect(
      await screen.findByRole('heading', { name: 'On its way' }),
    ).toBeOnTheScreen();
    await expectOneDebit(member);
  });
});
