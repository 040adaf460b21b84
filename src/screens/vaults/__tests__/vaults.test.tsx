import { screen } from '@testing-library/react-native';

import { createVaultPosition } from '../../../../dev/api/records/wallet';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import {
  createWalletOptions,
  submitQuoteRequest,
} from '../../../../test/support/wallet';
import { VaultDepositScreen } from '../VaultDepositScreen';
import { VaultDetailScreen } from '../VaultDetailScreen';
import { VaultsScreen } from '../VaultsScreen';
import { VaultWithdrawScreen } from '../VaultWithdrawScreen';

const SCREENS = {
  VaultDetail: VaultDetailScreen,
  VaultDeposit: VaultDepositScreen,
  VaultWithdraw: VaultWithdrawScreen,
};

let api;
let services;

beforeEach(async () => {
  ({ api, services } = await createWalletOptions());
});

function renderVaults(overrides = {}) {
  Object.assign(api.vaults.items[0], overrides);
  return renderScreen(VaultsScreen, { api, services, screens: SCREENS });
}

function renderVault(overrides = {}) {
  Object.assign(api.vaults.items[0], overrides);
  return renderScreen(VaultDetailScreen, {
    api,
    services,
    screens: SCREENS,
    params: { vaultId: 'vault-1' },
  });
}

describe('the list', () => {
  test('shows the asset, the network and the variable APY', async () => {
    await renderVaults();

    expect(
      await screen.findByRole('button', { name: /USDC vault/ }),
    ).toHaveTextContent(/USDC on Base.*5\.00%.*Variable APY/);
  });

  test('marks a stale APY', async () => {
    await renderVaults({ isApyStale: true });

    expect(await screen.findByText('Stale')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('projects the entered amount over 1, 6 and 12 months', async () => {
    await renderVault();

    await fillField('If you deposit', '2000');

    expect(screen.getByLabelText('1 month: 2,008.14')).toBeOnTheScreen();
    expect(screen.getByLabelText('6 months: 2,049.39')).toBeOnTheScreen();
    expect(screen.getByLabelText('12 months: 2,100.00')).toBeOnTheScreen();
  });

  test('shows a loss as a loss', async () => {
    await renderVault({
      position: createVaultPosition({ currentValue: '4500', earnings: '-500' }),
    });

    expect(
      await screen.findByLabelText(/^Loss: −500\.00\sUSDC/),
    ).toBeOnTheScreen();
  });

  test('allows only withdrawal from a disabled vault', async () => {
    await renderVault({ canDeposit: false, position: createVaultPosition() });

    await screen.findByRole('button', { name: 'Withdraw', disabled: false });
    expect(screen.getByRole('button', { name: 'Deposit' })).toBeDisabled();
  });

  test('disables Deposit without a wallet and says why', async () => {
    api.wallet.details = null;

    await renderVault();

    await screen.findByText('Create or connect a wallet first.');
    expect(screen.getByRole('button', { name: 'Deposit' })).toBeDisabled();
  });
});

describe('a deposit', () => {
  test('cannot start before the risks are accepted', async () => {
    await renderVault();
    await pressButton('Deposit');

    await pressButton('Continue');

    await screen.findByText('Tick this box to continue.');
    expect(api.getRequests('acknowledgeVaultRisks')).toEqual([]);
  });

  test('is quoted once the risks are accepted', async () => {
    await renderVault();
    await pressButton('Deposit');
    await pressControl('checkbox', 'I understand and accept these risks');
    await pressButton('Continue');

    await fillField('Amount to deposit', '200');

    expect(await submitQuoteRequest(api, 'Review')).toEqual({
      kind: 'vault_deposit',
      vaultId: 'vault-1',
      from: 'USDC:base',
      to: 'VUSDC:base',
      amountIn: '200',
    });
  });
});

describe('a withdrawal', () => {
  const REQUEST = {
    kind: 'vault_withdraw',
    vaultId: 'vault-1',
    from: 'VUSDC:base',
    to: 'USDC:base',
  };

  beforeEach(async () => {
    await renderVault({ position: createVaultPosition() });
    await pressButton('Withdraw');
  });

  test('of a part fixes the amount received', async () => {
    await fillField('Amount to withdraw', '100');

    expect(await submitQuoteRequest(api, 'Review')).toEqual({
      ...REQUEST,
      amountOut: '100',
    });
  });

  test('by Withdraw all redeems every share', async () => {
    expect(await submitQuoteRequest(api, 'Withdraw all')).toEqual({
      ...REQUEST,
      isMax: true,
    });
  });

  test('by Max redeems every share', async () => {
    await pressButton('Max');

    expect(await submitQuoteRequest(api, 'Review')).toEqual({
      ...REQUEST,
      isMax: true,
    });
  });
});
