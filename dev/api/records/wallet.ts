import type {
  SigningStep,
  TransactionResponse,
  VaultPositionResponse,
  VaultResponse,
  WalletDetails,
} from '../../../src/store/api/generated';
import logins from '../../logins.json';
import { createAsset, createWalletAccount } from './accounts';
import { createTransaction } from './transactions';

export const RECIPIENT_ADDRESS = '0x8617E340B3D01FA5F11F306F4090FD50E238070D';
export const VAULT_ADDRESS = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';

export function createWallet(
  overrides: Partial<WalletDetails> = {},
): WalletDetails {
  return {
    id: 'wallet-1',
    address: logins.walletAddress,
    networks: ['base', 'ethereum'],
    connectedAt: '2026-01-05T09:00:00Z',
    asOf: '2026-03-02T09:00:00Z',
    isWatchOnly: false,
    isProvenOnDevice: true,
    assets: [createWalletAccount()],
    totalValue: '12000.00',
    currency: 'EUR',
    ...overrides,
  };
}

/** Defaults to an unsigned transfer of 250 USDC on Base to RECIPIENT_ADDRESS. */
export function createWalletSend(
  overrides: Partial<TransactionResponse> = {},
): TransactionResponse {
  return createTransaction({
    kind: 'onchain_send',
    channel: 'wallet',
    rail: 'ONCHAIN',
    status: 'awaiting_signature',
    amount: '250.000000',
    currency: 'USDC:base',
    counterpartyName: RECIPIENT_ADDRESS,
    counterparty: {
      ...createTransaction().counterparty,
      name: null,
      iban: null,
      country: null,
      address: RECIPIENT_ADDRESS,
      network: 'base',
    },
    supplierId: null,
    walletId: 'wallet-1',
    maxNetworkFee: '0.0001',
    networkFeeCurrency: 'ETH:base',
    ...overrides,
  });
}

/** Defaults to the step of createWalletSend. */
export function createSigningStep(
  overrides: Partial<SigningStep> = {},
): SigningStep {
  const asset = createAsset(overrides.asset ?? 'USDC:base');
  return {
    transactionId: 'transaction-1',
    stepNumber: 1,
    stepCount: 1,
    action: 'transfer',
    network: 'base',
    chainId: 8453,
    asset: asset.id,
    token: asset.contract,
    decimals: asset.decimals,
    recipient: RECIPIENT_ADDRESS,
    amount: '250',
    nonce: 0,
    gasLimit: '100000',
    maxFeePerGas: '1000000000',
    maxPriorityFeePerGas: '1000000',
    maxNetworkFee: '0.0001',
    networkFeeCurrency: 'ETH:base',
    ...overrides,
  };
}

export function createVault(
  overrides: Partial<VaultResponse> = {},
): VaultResponse {
  return {
    id: 'vault-1',
    name: 'USDC vault',
    asset: 'USDC:base',
    shareAsset: 'VUSDC:base',
    network: 'base',
    contract: VAULT_ADDRESS,
    apy: '0.05',
    apyUpdatedAt: new Date().toISOString(),
    isApyStale: false,
    projection: [
      { months: 0, growthFactor: '1' },
      { months: 1, growthFactor: '1.004074' },
      { months: 6, growthFactor: '1.024695' },
      { months: 12, growthFactor: '1.05' },
    ],
    riskText: '',
    isRiskAcknowledged: false,
    canDeposit: true,
    accountId: null,
    position: null,
    ...overrides,
  };
}

export function createVaultPosition(
  overrides: Partial<VaultPositionResponse> = {},
): VaultPositionResponse {
  return {
    accountId: 'account-vault-1',
    vaultId: 'vault-1',
    vaultName: 'USDC vault',
    asset: 'USDC:base',
    apy: '0.05',
    principal: '5000.000000',
    currentValue: '5020.500000',
    earnings: '20.500000',
    value: '4648.61',
    openedAt: '2026-02-01T09:00:00Z',
    ...overrides,
  };
}
