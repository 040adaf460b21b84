import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createTransaction } from '../../../../dev/api/records/transactions';
import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { TransactionAmount } from '../../../components/transactions/TransactionAmount';
import { ActivityScreen } from '../ActivityScreen';

// Each render of a row renders one TransactionAmount, so the mock's calls count row renders.
jest.mock('../../../components/transactions/TransactionAmount', () => ({
  TransactionAmount: jest.fn(() => null),
}));

// The sizes that FlashList's Jest setup reports.
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 400, height: 900 };
const MAX_MOUNTED_ROW_COUNT = 30;

function createApiWithRows(rowCount: number) {
  const api = createInMemoryApi();
  api.transactions.items = Array.from({ length: rowCount }, (_, index) =>
    createTransaction({
      id: `transaction-${index}`,
      counterpartyName: `Supplier ${index}`,
      status: 'processing',
    }),
  );
  return api;
}

async function renderActivity(api) {
  await renderScreen(ActivityScreen, { api });
  await screen.findByText('Supplier 0');
}

async function scrollToRow(rowIndex: number) {
  const scrollView = within(
    screen.UNSAFE_getByType(FlashList),
  ).UNSAFE_getByType(ScrollView);
  const contentOffset = { x: 0, y: rowIndex * ROW_HEIGHT };
  await act(async () =>
    fireEvent.scroll(scrollView, {
      nativeEvent: {
        contentOffset,
        layoutMeasurement: VIEWPORT,
        contentSize: VIEWPORT,
      },
    }),
  );
}

test('a status event re-renders only its row', async () => {
  const api = createApiWithRows(5);
  await renderActivity(api);
  await screen.findByText('Supplier 4');
  jest.mocked(TransactionAmount).mockClear();
  api.transactions.summary.moneyOut = '1.00';

  await act(
    async () => void api.transactions.setStatus('transaction-2', 'completed'),
  );
  await screen.findByText('Completed');
  await screen.findByText('€1.00');

  const renderedIds = jest
    .mocked(TransactionAmount)
    .mock.calls.map(([{ transaction }]) => transaction.id);
  expect(renderedIds).toEqual(['transaction-2']);
});

test('a list of 10,000 rows mounts a bounded number of them', async () => {
  const api = createApiWithRows(10_000);
  api.setHandler('listTransactions', () => ({
    items: api.transactions.items,
    nextCursor: null,
  }));
  await renderActivity(api);

  await scrollToRow(5000);

  // The index is approximate, because FlashList estimates the height of rows that it skipped.
  await screen.findAllByText(/^Supplier \d{4}$/);
  expect(screen.getAllByText(/^Supplier/).length).toBeLessThanOrEqual(
    MAX_MOUNTED_ROW_COUNT,
  );
});

test('scrolling to the end loads the next page', async () => {
  await renderActivity(createApiWithRows(60));

  await scrollToRow(45);

  expect(await screen.findByText('Supplier 50')).toBeOnTheScreen();
});

test('a next page that failed to load can be retried', async () => {
  const api = createApiWithRows(60);
  await renderActivity(api);
  api.failOnce('listTransactions', 429, 'rate_limited');
  await scrollToRow(45);

  await pressButton('Try again');

  expect(await screen.findByText('Supplier 50')).toBeOnTheScreen();
});
