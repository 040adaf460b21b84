import { useCallback } from 'react';

import type { ReviewedTransaction } from '../services/wallet/reviewedTransaction';
import { useAppDispatch } from '../store/hooks';
import {
  type SigningOptions,
  signReviewedTransactions,
} from '../store/signingThunks';
import { useCurrentUser } from './useCurrentUser';

/** The prompt of signTransactions is also the payment's confirmation, so callers show none. */
export function useWalletSigning() {
  const dispatch = useAppDispatch();
  const { id: userId } = useCurrentUser();

  const signTransactions = useCallback(
    (reviewedTransactions: ReviewedTransaction[], options: SigningOptions) =>
      dispatch(signReviewedTransactions(userId, reviewedTransactions, options)),
    [dispatch, userId],
  );

  return { signTransactions };
}
