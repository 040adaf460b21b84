import { act, screen } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import {
  createAsset,
  createFiatAccount,
  createWalletAccount,
} from '../../../../dev/api/records/accounts';
import { createTransaction } from '../../../../dev/api/records/transactions';
import {
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import { renderApp, restartApp } from '../../../../test/support/renderApp';
import { renderScreen } from '../../../../test/support/renderScreen';
import { HomeScreen } from '../HomeScreen';
import { PendingTransactionsScreen } from '../PendingTransactionsScreen';

async function renderHome(overview = {}, user = {}) {
  const api = createInMemoryApi();
  Object.assign(api.overview, overview);
  const context = await renderScreen(HomeScreen, {
    api,
    user,
    screens: { PendingTransactions: PendingTransactionsScreen },
  });
  await screen.findAllByRole('heading');
  return context;
}

describe('balances', () => {
  test('shows the total, the accounts and the wallet assets', async () => {
    await renderHome();

    expect(screen.getByText('€54,180.50')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Euro' })).toHaveTextContent(
      /SEPA.*3000.*€42,180.50/,
    );
    expect(screen.getByRole('button', { name: 'USDC' })).toHaveTextContent(
      /Base.*12,960.00.*≈ €12,000.00/,
    );
  });

  test('lists the funded wallet assets by descending value', async () => {
    const assets = [
      createWalletAccount({ asset: createAsset('ETH:base'), value: '90.00' }),
      createWalletAccount({
        asset: createAsset('EURC:base'),
        balance: '0.000000',
      }),
      createWalletAccount({ asset: createAsset('USDC:base'), value: '100.00' }),
    ];

    await renderHome({ wallet: { assets } });

    const titles = screen.getAllByText(/^(ETH|EURC|USDC)$/);
    expect(titles.map((title) => title.props.children)).toEqual([
      'USDC',
      'ETH',
    ]);
  });

  test('loads with one request', async () => {
    const { api } = await renderHome();

    const operationIds = [
      'getOverview',
      'getValueHistory',
      'listAccounts',
      'getWallet',
      'listVaults',
      'listTransactions',
    ];
    expect(
      operationIds.flatMap((operationId) => api.getRequests(operationId)),
    ).toHaveLength(1);
  });

  test('masks every amount while balances are hidden', async () => {
    await renderHome({ pending: { count: 1, value: '4120.00' } });

    await pressButton('Hide balances');

    expect(screen.queryAllByText(/\d,\d{3}/)).toEqual([]);
    expect(screen.queryAllByLabelText(/\d,\d{3}/)).toEqual([]);
  });

  test('updates the total after a transaction event', async () => {
    const { api } = await renderHome();
    api.overview.totalValue = '60000.00';

    await act(async () =>
      api.emitEvent('transaction.updated', createTransaction()),
    );

    expect(await screen.findByText('€60,000.00')).toBeVisible();
  });

  test('opens the vault of a position', async () => {
    const position = {
      vaultId: 'vault-1',
      vaultName: 'USDC Prime',
      asset: 'USDC:base',
      apy: '0.05',
      currentValue: '1000',
      value: '925.00',
    };
    const { onNavigate } = await renderHome({ vaultPositions: [position] });

    await pressButton('USDC Prime');

    expect(onNavigate).toHaveBeenCalledWith('VaultDetail', {
      vaultId: 'vault-1',
    });
  });

  test('the pending summary opens only the pending transactions', async () => {
    const { api } = await renderHome({
      pending: { count: 1, value: '2400.00' },
    });
    api.transactions.items = [
      createTransaction({ id: 'pending', status: 'processing' }),
      createTransaction({
        id: 'completed',
        counterpartyName: 'Nordic Freight',
      }),
    ];

    await pressButton('1 transfer in flight');

    expect(await screen.findByText('Linden Textiles')).toBeOnTheScreen();
    expect(screen.queryByText('Nordic Freight')).toBeNull();
  });
});

describe('chart', () => {
  test('shows the net change of the selected period', async () => {
    const { api } = await renderHome();
    api.overview.history[0].value = '60000.00';

    await pressControl('radio', 'Past year');

    expect(await screen.findByText('−€5,819.50 · Past year')).toBeVisible();
    expect(api.getRequests('getValueHistory')).toEqual([{ period: '1Y' }]);
  });

  test('omits dates without a price', async () => {
    await renderHome({
      history: [
        { date: '2026-02-28', value: null },
        { date: '2026-03-01', value: '10.00' },
        { date: '2026-03-02', value: '20.00' },
      ],
    });

    expect(
      screen.getByRole('img', { name: /from €10.00 .* to €20.00/ }),
    ).toBeVisible();
  });

  test('retries a period that failed to load', async () => {
    const { api } = await renderHome();
    api.failOnce('getValueHistory', 429, 'rate_limited');
    await pressControl('radio', 'Past week');

    await pressButton('Try again');

    expect(await screen.findByText('+€4,180.50 · Past week')).toBeVisible();
  });
});

describe('notices', () => {
  test('reports a missing price instead of a zero value', async () => {
    await renderHome({
      hasMissingPrice: true,
      accounts: [createFiatAccount({ currency: 'USD', value: null })],
    });

    expect(screen.getByText(/the total leaves them out/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'US dollar' })).toHaveTextContent(
      /No price available/,
    );
  });

  test('marks a stale price', async () => {
    await renderHome({
      hasStalePrice: true,
      accounts: [createFiatAccount({ currency: 'USD', isPriceStale: true })],
    });

    expect(screen.getByText(/the total is approximate/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'US dollar' })).toHaveTextContent(
      /Old price/,
    );
  });

  test('the verification banner opens Verification', async () => {
    const { onNavigate } = await renderHome({}, { kycStatus: 'none' });

    await pressButton('Start verification');

    expect(onNavigate).toHaveBeenCalledWith('Verification', undefined);
  });

  test('shows when a security hold ends', async () => {
    await renderHome({}, { holdEndsAt: '2026-03-03T12:00:00Z' });

    expect(screen.getByText(/Security hold until .*Mar.*2026/)).toBeVisible();
  });

  test('shows the empty state without accounts', async () => {
    await renderHome({ accounts: [], wallet: null });

    expect(screen.getByText('Your accounts appear once enabled')).toBeVisible();
  });
});

test('retries after the overview fails to load', async () => {
  const api = createInMemoryApi();
  api.failOnce('getOverview', 429, 'rate_limited');
  await renderScreen(HomeScreen, { api });

  await pressButton('Try again');

  expect(await screen.findByText('€54,180.50')).toBeVisible();
});

test('renders from the cache before any response', async () => {
  const { api, services } = await renderApp();
  await screen.findByText('€54,180.50');
  const withholdResponse = () => new Promise(() => undefined);
  api.setHandler('getProfile', withholdResponse);
  api.setHandler('getOverview', withholdResponse);

  await restartApp(services);

  expect(screen.getByText('€54,180.50')).toBeVisible();
});
