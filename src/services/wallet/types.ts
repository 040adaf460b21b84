import type { Address, Hex } from 'viem';

import type { AuthenticationResult } from '../../types/services';

/** Identifies one stored key. */
export interface WalletKeyId {
  userId: string;
  address: string;
}

export interface StoredWallet extends WalletKeyId {
  /** Labels the wallet while no user is signed in. */
  email: string;
}

export interface ConnectRequest {
  userId: string;
  email: string;
  /** A valid BIP-39 phrase in lower case, with single spaces. */
  phrase: string;
  /** If set, a phrase that derives another address is rejected and not stored. */
  expectedAddress?: string;
}

/** The EIP-4361 fields that the server chooses. */
interface OwnershipChallenge {
  domain: string;
  uri: string;
  chainId: number;
  nonce: string;
  issuedAt: string;
  expiresAt: string;
}

interface OwnershipProof {
  message: string;
  signature: Hex;
}

export interface WalletAsset {
  id: string;
  chainId: number;
  /** Null for the network's gas asset. */
  contract: Address | null;
  decimals: number;
}

/** Amounts are integer minor units. A vault always pays and credits the signer's own address. */
export type WalletCall =
  | {
      action: 'transfer';
      token: Address | null;
      recipient: Address;
      amount: bigint;
    }
  | { action: 'approve'; token: Address; vault: Address; amount: bigint }
  | {
      action: 'deposit' | 'withdraw' | 'redeem';
      vault: Address;
      amount: bigint;
    };

export interface UnsignedTransaction {
  call: WalletCall;
  chainId: number;
  nonce: number;
  gas: bigint;
  maxFeePerGas: bigint;
  maxPriorityFeePerGas: bigint;
}

export interface SignedTransaction {
  txHash: Hex;
  rawTransaction: Hex;
}

interface SignRequest {
  keyId: WalletKeyId;
  promptMessage: string;
  transactions: UnsignedTransaction[];
}

export interface Refusal {
  status: 'refused';
  reason: Exclude<AuthenticationResult, 'success'>;
}

type SignResult =
  { status: 'signed'; transactions: SignedTransaction[] } | Refusal;

type ExportResult = { status: 'exported'; phrase: string } | Refusal;

/** The on-device wallet. No method returns a private key. */
export interface WalletSigner {
  /** Derives the key, stores it beside any earlier keys, and returns its address. */
  connect(request: ConnectRequest): Promise<string>;
  /** Returns the address that userId last connected on this device. */
  getAddress(userId: string): Promise<string | null>;
  /** Returns the assets that the wallet identifies without trusting the server. */
  listAssets(): WalletAsset[];
  /** Runs local authentication once, then signs every transaction of request, in order. */
  sign(request: SignRequest): Promise<SignResult>;
  /** Whether the key is stored and readable. */
  hasKey(keyId: WalletKeyId): Promise<boolean>;
  /** Builds and signs an EIP-4361 message. */
  proveOwnership(
    keyId: WalletKeyId,
    challenge: OwnershipChallenge,
  ): Promise<OwnershipProof>;
  /** Returns the wallets of all users of this device, oldest first. */
  listWallets(): Promise<StoredWallet[]>;
  /** Runs local authentication, then returns the recovery phrase. */
  exportPhrase(
    keyId: WalletKeyId,
    promptMessage: string,
  ): Promise<ExportResult>;
  deleteKey(keyId: WalletKeyId): Promise<void>;
}
