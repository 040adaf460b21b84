import type {
  AccountBalance,
  AssetResponse,
  FiatAccountResponse,
  NetworkResponse,
  Overview,
} from '../../../src/store/api/generated';
import { getAssetNetwork, getAssetSymbol } from '../../../src/utils/assets';

const ASSET_PROPERTIES: Record<string, Partial<AssetResponse>> = {
  ETH: { kind: 'gas', decimals: 18 },
  USDC: { kind: 'token', decimals: 6, pegCurrency: 'USD' },
  EURC: { kind: 'token', decimals: 6, pegCurrency: 'EUR' },
};

const CONTRACTS: Record<string, string> = {
  'USDC:base': '0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913',
  'EURC:base': '0x60a3E35Cc302bFA44Cb288Bc5a4F316Fdb1adb42',
  'USDC:ethereum': '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48',
};

export const ASSET_IDS = [
  'EUR',
  'USD',
  ...Object.keys(CONTRACTS),
  'ETH:base',
  'ETH:ethereum',
];

export const NETWORKS: NetworkResponse[] = [
  {
    id: 'base',
    name: 'Base',
    chainId: 8453,
    gasAssetId: 'ETH:base',
    explorerUrl: 'https://base.explorer.example',
  },
  {
    id: 'ethereum',
    name: 'Ethereum',
    chainId: 1,
    gasAssetId: 'ETH:ethereum',
    explorerUrl: 'https://ethereum.explorer.example',
  },
];

export function createAsset(assetId: string): AssetResponse {
  const symbol = getAssetSymbol(assetId);
  return {
    id: assetId,
    symbol,
    name: symbol,
    network: getAssetNetwork(assetId),
    contract: CONTRACTS[assetId] ?? null,
    kind: 'fiat',
    decimals: 2,
    pegCurrency: null,
    ...ASSET_PROPERTIES[symbol],
  };
}

export function createFiatAccount(
  overrides: Partial<FiatAccountResponse> = {},
): FiatAccountResponse {
  const currency = overrides.currency ?? 'EUR';
  return {
    id: `account-${currency}`,
    kind: 'fiat',
    status: 'active',
    asset: createAsset(currency),
    currency,
    balance: '42180.50',
    value: '42180.50',
    isPriceStale: false,
    holderName: 'Nordlicht Goods GmbH',
    rail: 'SEPA',
    incomingRails: ['SEPA'],
    outgoingRails: ['SEPA'],
    iban: 'DE89370400440532013000',
    bic: 'COBADEFFXXX',
    accountNumber: null,
    swift: null,
    ...overrides,
  };
}

export function createWalletAccount(
  overrides: Partial<AccountBalance> = {},
): AccountBalance {
  const asset = overrides.asset ?? createAsset('USDC:base');
  return {
    id: `account-${asset.id}`,
    kind: 'wallet',
    status: 'active',
    asset,
    balance: '12960.000000',
    value: '12000.00',
    isPriceStale: false,
    ...overrides,
  };
}

export function createOverview(): Overview {
  return {
    asOf: '2026-03-02T09:00:00Z',
    currency: 'EUR',
    totalValue: '54180.50',
    hasMissingPrice: false,
    hasStalePrice: false,
    history: [
      { date: '2026-03-01', value: '50000.00' },
      { date: '2026-03-02', value: '54180.50' },
    ],
    pending: { count: 0, value: '0.00' },
    accounts: [createFiatAccount()],
    wallet: {
      id: 'wallet-1',
      address: '0x52908400098527886E0F7030069857D2E4169EE7',
      asOf: '2026-03-02T09:00:00Z',
      assets: [createWalletAccount()],
    },
    vaultPositions: [],
  };
}
