import type { Address } from 'viem';

import type {
  SigningStep,
  StepAction,
  TransactionKind,
} from '../../store/api/generated';
import { compareAmounts, toMinorUnits } from '../../utils/amounts';
import { getAssetNetwork } from '../../utils/assets';
import { isSameAddress } from '../../utils/walletAddress';
import { GAS_ASSET_DECIMALS } from './knownAssets';
import {
  isPartnerConversion,
  type ReviewedTransaction,
} from './reviewedTransaction';
import type { UnsignedTransaction, WalletAsset, WalletCall } from './types';
import { WalletError } from './WalletError';

const ALLOWED_ACTIONS: Partial<Record<TransactionKind, StepAction[]>> = {
  payment: ['transfer'],
  onchain_send: ['transfer'],
  conversion: ['transfer'],
  vault_deposit: ['reset_approval', 'approve', 'deposit'],
  vault_withdraw: ['withdraw', 'redeem'],
};

/** The steps of one transaction have ascending ranks, so money moves at most once. */
const ACTION_RANKS: Record<StepAction, number> = {
  reset_approval: 0,
  approve: 1,
  transfer: 2,
  deposit: 2,
  withdraw: 2,
  redeem: 2,
};

function assertMatch(
  isMatch: unknown,
  step: SigningStep,
  field: keyof SigningStep,
): asserts isMatch {
  if (!isMatch) {
    throw new WalletError(
      'wallet_review_mismatch',
      `${field}=${step[field]} of transactionId=${step.transactionId} differs from the reviewed terms`,
    );
  }
}

function toBigInt(amount: string, decimals: number): bigint {
  return BigInt(toMinorUnits(amount, decimals).toString());
}

function checkAssetIdentity(
  step: SigningStep,
  knownAssets: WalletAsset[],
): void {
  for (const asset of knownAssets.filter(
    ({ chainId }) => chainId === step.chainId,
  )) {
    const hasSameId = asset.id === step.asset;
    assertMatch(
      getAssetNetwork(asset.id) === getAssetNetwork(step.asset),
      step,
      'chainId',
    );
    assertMatch(
      hasSameId === isSameAddress(asset.contract, step.token),
      step,
      'token',
    );
    assertMatch(
      !hasSameId || asset.decimals === step.decimals,
      step,
      'decimals',
    );
  }
}

function checkTerms(step: SigningStep, reviewed: ReviewedTransaction): void {
  assertMatch(
    ALLOWED_ACTIONS[reviewed.kind]?.includes(step.action),
    step,
    'action',
  );

  // `withdraw` names what the wallet receives, and every other action names what it spends.
  const [asset, amount] =
    step.action === 'withdraw'
      ? [reviewed.currencyOut, reviewed.amountOut]
      : [reviewed.currency, reviewed.total];
  const expectedAmount = step.action === 'reset_approval' ? '0' : amount;
  assertMatch(step.asset === asset, step, 'asset');
  assertMatch(
    compareAmounts(step.amount, expectedAmount) === 0,
    step,
    'amount',
  );

  // The partner assigns its deposit address after the review.
  if (!isPartnerConversion(reviewed)) {
    assertMatch(
      isSameAddress(step.recipient, reviewed.counterparty.address),
      step,
      'recipient',
    );
  }
}

function checkNetworkFee(
  steps: SigningStep[],
  reviewed: ReviewedTransaction,
): void {
  const maxFee = steps.reduce(
    (sum, step) => sum + BigInt(step.gasLimit) * BigInt(step.maxFeePerGas),
    0n,
  );
  assertMatch(
    maxFee <= toBigInt(reviewed.maxNetworkFee ?? '0', GAS_ASSET_DECIMALS),
    steps[0],
    'maxFeePerGas',
  );
}

function createCall(step: SigningStep): WalletCall {
  const token = step.token as Address | null;
  const recipient = step.recipient as Address;
  const amount = toBigInt(step.amount, step.decimals);
  switch (step.action) {
    case 'transfer':
      return { action: 'transfer', token, recipient, amount };
    case 'reset_approval':
    case 'approve':
      assertMatch(token, step, 'token');
      return { action: 'approve', token, vault: recipient, amount };
    default:
      return { action: step.action, vault: recipient, amount };
  }
}

/** Converts the server's steps to the signer's input. Throws unless they do only what the user reviewed. */
export function verifyPlan(
  steps: SigningStep[],
  reviewedTransactions: ReviewedTransaction[],
  knownAssets: WalletAsset[],
): UnsignedTransaction[] {
  const reviewedById = new Map(
    reviewedTransactions.map((reviewed) => [reviewed.id, reviewed]),
  );
  const stepsById = new Map<string, SigningStep[]>();

  for (const step of steps) {
    const reviewed = reviewedById.get(step.transactionId);
    assertMatch(reviewed, step, 'transactionId');
    checkAssetIdentity(step, knownAssets);
    checkTerms(step, reviewed);

    const earlierSteps = stepsById.get(reviewed.id) ?? [];
    assertMatch(
      earlierSteps.every(
        ({ action }) => ACTION_RANKS[action] < ACTION_RANKS[step.action],
      ),
      step,
      'action',
    );
    checkNetworkFee([...earlierSteps, step], reviewed);
    stepsById.set(reviewed.id, [...earlierSteps, step]);
  }

  return steps.map((step) => ({
    call: createCall(step),
    chainId: step.chainId,
    nonce: step.nonce,
    gas: BigInt(step.gasLimit),
    maxFeePerGas: BigInt(step.maxFeePerGas),
    maxPriorityFeePerGas: BigInt(step.maxPriorityFeePerGas),
  }));
}
