import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../dev/api/createInMemoryApi';
import { createTransaction } from '../../../dev/api/records/transactions';
import { PASSWORD } from '../../../dev/api/routes/auth';
import { createProfile } from '../../../dev/api/routes/profile';
import {
  changeAppState,
  openTab,
  pressButton,
  signIn,
} from '../../../test/support/interactions';
import {
  launchApp,
  renderApp,
  restartApp,
} from '../../../test/support/renderApp';

const STORAGE_KEY = 'persist:portolan';
const COUNTERPARTY_NAME = 'Linden Textiles';

/** Leaves the app on Home, with its first requests answered. */
async function renderLoadedApp() {
  const api = createInMemoryApi();
  api.overview.totalValue = '84370.50';
  api.transactions.items = [
    createTransaction({ counterpartyName: COUNTERPARTY_NAME }),
  ];
  const context = await renderApp({ api });
  await screen.findByText('€84,370.50');
  return context;
}

async function readStoredState() {
  await changeAppState('background');
  return AsyncStorage.getItem(STORAGE_KEY);
}

async function signOut() {
  await openTab('More');
  await pressButton(/Settings/);
  await pressButton(/Sign out/);
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Invitation code');
}

describe('a cold start', () => {
  test('shows the cached Home before any response', async () => {
    const { api, services } = await renderLoadedApp();
    api.setHandler('getProfile', () => new Promise(() => undefined));
    api.setHandler('getOverview', () => new Promise(() => undefined));

    await restartApp(services);

    expect(await screen.findByText('€84,370.50')).toBeVisible();
  });

  test('shows Activity offline, although its tab was never opened', async () => {
    const { api, services } = await renderLoadedApp();
    api.isReachable = false;
    act(() => services.network.setConnected(false));
    await restartApp(services);

    await openTab('Activity');

    expect(await screen.findByText(COUNTERPARTY_NAME)).toBeVisible();
    expect(screen.getByText(/as of/)).toBeVisible();
  });

  test('shows the age of a recent cache if only the server is unreachable', async () => {
    const { api, services } = await renderLoadedApp();
    api.isReachable = false;

    await restartApp(services);

    expect(await screen.findByText(/as of/)).toBeVisible();
  });

  test('discards the cache of another version and keeps the preferences', async () => {
    const { api, services } = await renderLoadedApp();
    const storedState = JSON.parse(await readStoredState());
    screen.unmount();
    storedState._persist = JSON.stringify({ version: 0, rehydrated: true });
    storedState.preferences = JSON.stringify({ appearance: 'dark' });
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedState));
    api.isReachable = false;

    await launchApp(services);

    expect(await screen.findByText(/can’t reach Portolan/)).toBeVisible();
    expect(services.nativeAppearance.setAppearance).toHaveBeenLastCalledWith(
      'dark',
    );
  });

  test('ignores unreadable stored state', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, '{"api":');
    const log = jest.spyOn(console, 'log').mockImplementation();

    await renderApp();
    log.mockRestore();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('sign-out', () => {
  test('deletes the tokens, the cache and the shared files while offline', async () => {
    const { api, services } = await renderLoadedApp();
    api.isReachable = false;

    await signOut();

    expect(services.secureStorage.entries.size).toBe(0);
    expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain('84370.50');
    expect(services.sharing.deleteCachedFiles).toHaveBeenCalled();
  });

  test('keeps a pending response from the next user', async () => {
    const { api, services } = await renderLoadedApp();
    const firstUserPage = { items: api.transactions.items, nextCursor: null };
    let sendResponse;
    api.handleOnce(
      'listTransactions',
      () => new Promise((resolve) => (sendResponse = resolve)),
    );
    act(() => api.reconnectSockets());
    await waitFor(() => expect(sendResponse).toBeDefined());
    await signOut();
    api.profile.user = createProfile({
      id: 'user-2',
      email: 'noor@example.com',
    });
    api.handleOnce('getProfile', () => {
      api.isReachable = false;
      return api.profile.user;
    });
    await signIn('noor@example.com', PASSWORD);
    await openTab('Activity');
    act(() => services.network.setConnected(false));

    await act(async () => sendResponse(firstUserPage));

    const firstUserData = /Linden Textiles|84,?370|mara@example/;
    expect(
      screen.queryByText(firstUserData, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
    expect(await readStoredState()).not.toMatch(firstUserData);
  });
});
