import { hasErrorCode } from '../services/apiError';
import type { ReviewedTransaction } from '../services/wallet/reviewedTransaction';
import type { Refusal } from '../services/wallet/types';
import { verifyPlan } from '../services/wallet/verifyPlan';
import { waitForMilliseconds } from '../utils/timers';
import { api, type SigningPlan } from './api/generated';
import { UNTRACKED } from './api/requestOptions';
import type { AppThunk } from './createAppStore';

const ORDER_POLL_INTERVAL_MS = 400;
const ORDER_TIMEOUT_MS = 30_000;

export interface SigningOptions {
  promptMessage: string;
  /** Runs after a successful prompt. If it rejects, no signature leaves the device. */
  onAuthenticated?: () => Promise<unknown>;
  onProgress?: (submittedCount: number, totalCount: number) => void;
}

type SigningOutcome = { status: 'signed' } | Refusal;

/** A conversion has no plan until the partner has accepted its order. */
function waitForSigningPlan(
  transactionIds: string[],
): AppThunk<Promise<SigningPlan>> {
  return async (dispatch) => {
    const deadline = Date.now() + ORDER_TIMEOUT_MS;
    while (true) {
      try {
        return await dispatch(
          api.endpoints.createSigningPlan.initiate(
            { signingPlanRequest: { transactionIds } },
            UNTRACKED,
          ),
        ).unwrap();
      } catch (error) {
        if (!hasErrorCode(error, 'order_pending') || Date.now() >= deadline) {
          throw error;
        }
      }
      await waitForMilliseconds(ORDER_POLL_INTERVAL_MS);
    }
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
    const plan = await dispatch(
      waitForSigningPlan(reviewedTransactions.map(({ id }) => id)),
    );
    // The transactions were signed, cancelled or rejected in the meantime.
    if (plan.steps.length === 0 && !options.onAuthenticated) {
      return { status: 'signed' };
    }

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
