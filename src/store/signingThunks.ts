import {
  isPartnerConversion,
  type ReviewedTransaction,
} from '../services/wallet/reviewedTransaction';
import type { Refusal } from '../services/wallet/types';
import { verifyPlan } from '../services/wallet/verifyPlan';
import { WalletError } from '../services/wallet/WalletError';
import { waitForMilliseconds } from '../utils/timers';
import { api, type SigningPlan } from './api/generated';
import { scheduleInvalidation } from './api/scheduledInvalidation';
import type { AppThunk } from './createAppStore';

const ORDER_POLL_INTERVAL_MS = 400;
const ORDER_TIMEOUT_MS = 30_000;
const UNTRACKED = { track: false };

export interface SigningOptions {
  promptMessage: string;
  /** Runs after a successful prompt. If it rejects, no signature leaves the device. */
  onAuthenticated?: () => Promise<unknown>;
  onProgress?: (submittedCount: number, totalCount: number) => void;
}

export type SigningOutcome = { status: 'signed' } | Refusal;

/** A conversion is a draft until the partner has accepted or rejected its order. */
function waitForOrder(transactionId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const deadline = Date.now() + ORDER_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const { data, error } = await dispatch(
        api.endpoints.getTransaction.initiate(
          { transactionId },
          { forceRefetch: true, subscribe: false },
        ),
      );
      if (error) {
        throw error;
      }
      if (data && data.status !== 'draft') {
        return;
      }
      await waitForMilliseconds(ORDER_POLL_INTERVAL_MS);
    }
    throw new WalletError(
      'wallet_order_pending',
      `transactionId=${transactionId} is still a draft after ${ORDER_TIMEOUT_MS} ms`,
    );
  };
}

/** Checks plan against the reviewed terms, prompts once, and submits the signatures in nonce order. */
export function signPlan(
  userId: string,
  { address, steps }: SigningPlan,
  reviewedTransactions: ReviewedTransaction[],
  { promptMessage, onAuthenticated, onProgress }: SigningOptions,
): AppThunk<Promise<SigningOutcome>> {
  return async (dispatch, _getState, { services: { walletSigner } }) => {
    const result = await walletSigner.sign({
      keyId: { userId, address },
      promptMessage,
      transactions: verifyPlan(
        steps,
        reviewedTransactions,
        walletSigner.listAssets(),
      ),
    });
    if (result.status === 'refused') {
      return result;
    }
    await onAuthenticated?.();

    try {
      for (const [
        index,
        signedTransactionRequest,
      ] of result.transactions.entries()) {
        const { transactionId } = steps[index];
        await dispatch(
          api.endpoints.submitSignedTransaction.initiate(
            { transactionId, signedTransactionRequest },
            UNTRACKED,
          ),
        ).unwrap();
        onProgress?.(index + 1, steps.length);
      }
    } finally {
      dispatch(scheduleInvalidation(['Transactions']));
    }
    return { status: 'signed' };
  };
}

/** Signs the unsigned steps of reviewedTransactions. A refusal cancels them; an error leaves them resumable. */
export function signReviewedTransactions(
  userId: string,
  reviewedTransactions: ReviewedTransaction[],
  options: SigningOptions,
): AppThunk<Promise<SigningOutcome>> {
  return async (dispatch) => {
    for (const { id } of reviewedTransactions.filter(isPartnerConversion)) {
      await dispatch(waitForOrder(id));
    }
    const transactionIds = reviewedTransactions.map(({ id }) => id);
    const plan = await dispatch(
      api.endpoints.createSigningPlan.initiate(
        { signingPlanRequest: { transactionIds } },
        UNTRACKED,
      ),
    ).unwrap();

    const outcome = await dispatch(
      signPlan(userId, plan, reviewedTransactions, options),
    );
    if (outcome.status === 'refused') {
      for (const transactionId of new Set(
        plan.steps.map((step) => step.transactionId),
      )) {
        await dispatch(
          api.endpoints.cancelTransaction.initiate(
            { transactionId },
            UNTRACKED,
          ),
        ).unwrap();
      }
    }
    return outcome;
  };
}
