import { screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createTransaction } from '../../../../dev/api/records/transactions';
import {
  fillField,
  pressButton,
  pressControl,
  selectDate,
} from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { ActivityScreen } from '../ActivityScreen';

const COUNTERPARTY_PATTERN = /Linden Textiles|Marketplace|Harbor Packaging/;

let api;

beforeEach(() => {
  api = createInMemoryApi();
  api.transactions.summary = {
    currency: 'EUR',
    moneyIn: '18420.00',
    moneyOut: '9735.00',
    conversionCost: '41.20',
  };
  api.transactions.items = [
    createTransaction({ id: 'sepa-payment', status: 'processing' }),
    createTransaction({
      id: 'deposit',
      kind: 'incoming',
      direction: 'in',
      counterpartyName: 'Marketplace',
    }),
    createTransaction({
      id: 'token-payment',
      currency: 'USDC:base',
      counterpartyName: 'Harbor Packaging',
      bookingDate: '2026-02-10',
    }),
  ];
});

function renderActivity() {
  return renderScreen(ActivityScreen, { api });
}

function expectCounterparties(expectedNames: string[]) {
  return waitFor(() =>
    expect(
      screen
        .getAllByText(COUNTERPARTY_PATTERN)
        .map((text) => text.props.children),
    ).toEqual(expectedNames),
  );
}

async function submitDateRange(from: string, to: string) {
  await pressButton(/^Period/);
  await pressButton('From');
  await selectDate(from);
  await pressButton('To');
  await selectDate(to);
  await pressButton('Show transactions');
}

describe('filters', () => {
  test.each([
    ['Currency', 'USDC on Base', 'Harbor Packaging'],
    ['Direction', 'Incoming', 'Marketplace'],
    ['Status', 'In flight', 'Linden Textiles'],
  ])(
    '%s set to %s lists only %s',
    async (filterName, optionLabel, expectedName) => {
      await renderActivity();

      await pressButton(new RegExp(`^${filterName}`));
      await pressControl('radio', optionLabel);

      await expectCounterparties([expectedName]);
    },
  );

  test('a date range lists only its transactions', async () => {
    await renderActivity();

    await submitDateRange('2026-02-01', '2026-02-15');

    await expectCounterparties(['Harbor Packaging']);
  });

  test('a reversed date range gets a field error', async () => {
    await renderActivity();

    await submitDateRange('2026-02-15', '2026-02-01');

    expect(
      await screen.findByText('Choose a date on or after the start date.'),
    ).toBeOnTheScreen();
  });

  test('a search lists only its matches', async () => {
    await renderActivity();

    await fillField('Name or reference', 'harbor');

    await expectCounterparties(['Harbor Packaging']);
  });

  test('clearing a search without matches restores the list', async () => {
    await renderActivity();
    await fillField('Name or reference', 'unknown name');

    await pressButton('Clear filters');

    await expectCounterparties([
      'Linden Textiles',
      'Marketplace',
      'Harbor Packaging',
    ]);
  });
});

describe('summary', () => {
  test('shows the sums from the server', async () => {
    await renderActivity();

    expect(await screen.findByText('€18,420.00')).toBeOnTheScreen();
    expect(screen.getByText('€9,735.00')).toBeOnTheScreen();
    expect(screen.getByText('€41.20')).toBeOnTheScreen();
  });

  test('is requested with the filters of the list', async () => {
    await renderActivity();

    await submitDateRange('2026-02-01', '2026-02-15');

    await waitFor(() =>
      expect(api.getRequests('getActivitySummary').at(-1)).toEqual({
        from: '2026-02-01',
        to: '2026-02-15',
      }),
    );
  });

  test('reports a missing price instead of a zero sum', async () => {
    api.transactions.summary.moneyIn = null;

    await renderActivity();

    expect(await screen.findByText('No price')).toBeOnTheScreen();
  });
});

test('shows the empty state without transactions', async () => {
  api.transactions.items = [];

  await renderActivity();

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});
