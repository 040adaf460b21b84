import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createInMemoryApi } from '../../../dev/api/createInMemoryApi';
import { createTransaction } from '../../../dev/api/records/transactions';
import { changeAppState } from '../../../test/support/interactions';
import { renderWithProviders } from '../../../test/support/renderScreen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { api as storeApi, useGetOverviewQuery } from '../api/generated';
import { useListTransactionPagesInfiniteQuery } from '../api/transactionPages';

function CacheView({ filters }) {
  const { data: overview } = useGetOverviewQuery();
  const { data: list } = useListTransactionPagesInfiniteQuery(filters);
  return (
    <>
      <Text>{useIsOffline() ? 'offline' : 'online'}</Text>
      <Text>total {overview?.totalValue}</Text>
      {list?.pages[0].items.map(({ id, status }) => (
        <Text key={id}>{`${id} ${status}`}</Text>
      ))}
    </>
  );
}

async function renderCacheView(filters = {}) {
  const api = createInMemoryApi();
  api.overview.totalValue = '100.00';
  api.transactions.items = [
    createTransaction({ id: 'first', status: 'processing' }),
  ];
  const context = await renderWithProviders(<CacheView filters={filters} />, {
    api,
  });
  await screen.findByText('total 100.00');
  await screen.findByText('first processing');
  return context;
}

describe('transaction.updated', () => {
  test('patches a loaded row without refetching the list', async () => {
    const { api } = await renderCacheView();
    api.overview.totalValue = '200.00';

    act(() => void api.transactions.setStatus('first', 'completed'));
    await screen.findByText('total 200.00');

    expect(screen.getByText('first completed')).toBeVisible();
    expect(api.getRequests('listTransactions')).toHaveLength(1);
  });

  test('is ignored if it is older than the row', async () => {
    const { api } = await renderCacheView();
    const olderEvent = createTransaction({
      id: 'first',
      status: 'submitted',
      updatedAt: '2020-01-01T00:00:00Z',
    });
    api.overview.totalValue = '200.00';

    act(() => api.emitEvent('transaction.updated', olderEvent));
    await screen.findByText('total 200.00');

    expect(screen.getByText('first processing')).toBeVisible();
  });

  test('adds a new transaction to the list', async () => {
    const { api } = await renderCacheView();
    api.transactions.items.unshift(createTransaction({ id: 'second' }));

    act(() => void api.transactions.setStatus('second', 'submitted'));

    expect(await screen.findByText('second submitted')).toBeVisible();
  });

  test('removes a row that no longer matches the status filter', async () => {
    const { api } = await renderCacheView({ status: 'pending' });

    act(() => void api.transactions.setStatus('first', 'completed'));

    await waitFor(() =>
      expect(screen.queryByText(/first/)).not.toBeOnTheScreen(),
    );
  });
});

test('lists a payment from this device without a socket event', async () => {
  const { api, store } = await renderCacheView();
  const payment = createTransaction({ id: 'second', status: 'submitted' });
  api.transactions.items.unshift(payment);
  api.setHandler('createPayment', () => payment);

  await act(() =>
    store.dispatch(
      storeApi.endpoints.createPayment.initiate({
        paymentRequest: { quoteId: 'quote-1' },
      }),
    ),
  );

  expect(await screen.findByText('second submitted')).toBeVisible();
});

describe('refetches', () => {
  test('when the socket reconnects', async () => {
    const { api } = await renderCacheView();
    api.transactions.items[0].status = 'completed';

    act(() => api.reconnectSockets());

    expect(await screen.findByText('first completed')).toBeVisible();
  });

  test('on return from the background', async () => {
    const { api } = await renderCacheView();
    await changeAppState('background');
    api.overview.totalValue = '200.00';

    await changeAppState('active');

    expect(await screen.findByText('total 200.00')).toBeVisible();
  });

  test('when the network returns', async () => {
    const { api, services } = await renderCacheView();
    act(() => services.network.setConnected(false));
    api.overview.totalValue = '200.00';

    act(() => services.network.setConnected(true));

    expect(await screen.findByText('total 200.00')).toBeVisible();
  });

  test('nothing after a biometric prompt', async () => {
    const { api } = await renderCacheView();
    await changeAppState('inactive');

    await changeAppState('active');

    expect(api.getRequests('getProfile')).toHaveLength(1);
  });
});

describe('a 5xx response', () => {
  async function failOverviewRequest() {
    const { api } = await renderCacheView();
    api.failOnce('getOverview', 503, 'server_error');
    api.overview.totalValue = '200.00';
    act(() => api.emitEvent('resource.changed', { tag: 'Overview' }));
    await screen.findByText('offline');
  }

  test('keeps the cached data', async () => {
    await failOverviewRequest();

    expect(screen.getByText('total 100.00')).toBeVisible();
  });

  test('is retried without user input', async () => {
    await failOverviewRequest();

    expect(await screen.findByText('total 200.00')).toBeVisible();
    expect(screen.getByText('online')).toBeVisible();
  });
});
