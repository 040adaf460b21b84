import type { Address } from 'viem';

import type { WalletAsset } from './types';

export const GAS_ASSET_DECIMALS = 18;
const STABLECOIN_DECIMALS = 6;

interface KnownNetwork {
  id: string;
  chainId: number;
  gasSymbol: string;
  stablecoins: Record<string, Address>;
}

const MAINNETS: KnownNetwork[] = [
  {
    id: 'ethereum',
    chainId: 1,
    gasSymbol: 'ETH',
    stablecoins: {
      USDC: '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48',
      USDT: '0xdAC17F958D2ee523a2206206994597C13D831ec7',
      EURC: '0x1aBaEA1f7C830bD89Acc67eC4af516284b1bC33c',
    },
  },
  {
    id: 'base',
    chainId: 8453,
    gasSymbol: 'ETH',
    stablecoins: {
      USDC: '0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913',
      EURC: '0x60a3E35Cc302bFA44Cb288Bc5a4F316Fdb1adb42',
    },
  },
  {
    id: 'arbitrum',
    chainId: 42161,
    gasSymbol: 'ETH',
    stablecoins: {
      USDC: '0xaf88d065e77c8cC2239327C5EDb3A432268e5831',
      USDT: '0xFd086bC7CD5C481DCC9C85ebE478A1C0b69FCbb9',
    },
  },
  {
    id: 'polygon',
    chainId: 137,
    gasSymbol: 'POL',
    stablecoins: {
      USDC: '0x3c499c542cEF5E3811e1192ce70d8cC03d5c3359',
      USDT: '0xc2132D05D31c914a87C6611C10748AEb04B58e8F',
    },
  },
];

/**
 * These take precedence over the server's asset list, so that a server cannot present one of
 * them under another name or with other decimals. The server may list further assets.
 */
export const KNOWN_ASSETS: WalletAsset[] = MAINNETS.flatMap(
  ({ id, chainId, gasSymbol, stablecoins }) => [
    {
      id: `${gasSymbol}:${id}`,
      chainId,
      contract: null,
      decimals: GAS_ASSET_DECIMALS,
    },
    ...Object.entries(stablecoins).map(([symbol, contract]) => ({
      id: `${symbol}:${id}`,
      chainId,
      contract,
      decimals: STABLECOIN_DECIMALS,
    })),
  ],
);
