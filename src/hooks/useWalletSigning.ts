import { useServices } from '../context/ServicesContext';
import type { ReviewedTransaction } from '../services/wallet/reviewedTransaction';
import { useAppDispatch } from '../store/hooks';
import {
  type SigningOptions,
  signReviewedTransactions,
} from '../store/signingThunks';
import { useAuthenticationMessage } from './useAuthenticationMessage';
import { useCurrentUser } from './useCurrentUser';

/** The prompt of signTransactions is also the payment's confirmation, so callers show none. */
export function useWalletSigning() {
  const dispatch = useAppDispatch();
  const { snackbar } = useServices();
  const { id: userId } = useCurrentUser();
  const getAuthenticationMessage = useAuthenticationMessage();

  async function signTransactions(
    reviewedTransactions: ReviewedTransaction[],
    options: SigningOptions,
  ) {
    const outcome = await dispatch(
      signReviewedTransactions(userId, reviewedTransactions, options),
    );
    const message =
      outcome.status === 'refused' && getAuthenticationMessage(outcome.reason);
    if (message) {
      snackbar.showMessage(message);
    }
    return outcome;
  }

  return { signTransactions };
}
