import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAuthenticationPrompt } from '../../hooks/useAuthenticationPrompt';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletSigning } from '../../hooks/useWalletSigning';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { hasErrorCode } from '../../services/apiError';
import { applyReviewedQuote } from '../../services/wallet/reviewedTransaction';
import {
  type QuoteRequest,
  type QuoteResponse,
  type TransactionResponse,
  useCreateQuoteMutation,
} from '../../store/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { submitPayment } from '../../store/paymentThunks';
import { getReceivedAmount } from '../../utils/quotes';
import { useOpenPaymentStatus } from './useOpenPaymentStatus';

/** The deadline counts from the quote's arrival, because the device's clock may differ from the server's. */
function addLocalDeadline(quote: QuoteResponse) {
  const lifetimeMs = differenceInMilliseconds(quote.expiresAt, quote.createdAt);
  return { quote, deadline: Date.now() + lifetimeMs };
}

/** Confirms a quote of any kind with one authentication prompt, and renews it after expiry. */
export function useQuoteReview(
  request: QuoteRequest,
  initialQuote: QuoteResponse,
) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { snackbar } = useServices();
  const dispatch = useAppDispatch();
  const { id: userId } = useCurrentUser();
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const openPaymentStatus = useOpenPaymentStatus();
  const { authenticateUser, authenticationError } = useAuthenticationPrompt();
  const { signTransactions } = useWalletSigning();
  const [createQuote] = useCreateQuoteMutation();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [{ quote, deadline }, setCurrentQuote] = useState(() =>
    addLocalDeadline(initialQuote),
  );
  const [isExpirySheetOpen, setIsExpirySheetOpen] = useState(false);

  const { amount, assetId } = getReceivedAmount(quote);
  const promptMessage = t('review.prompt', {
    amount: formatAmount(amount, assetId),
  });

  /** Never rejects: the transaction exists by now, and its status screen can resume the signing. */
  async function signTransaction(transaction: TransactionResponse) {
    try {
      await signTransactions([applyReviewedQuote(transaction, quote)], {
        promptMessage,
      });
    } catch (error) {
      snackbar.showMessage(getErrorMessage(error));
    }
  }

  async function confirmQuote() {
    if (Date.now() >= deadline) {
      setIsExpirySheetOpen(true);
      return;
    }
    // With a wallet leg, the signer's prompt is the confirmation.
    if (!quote.requiresSignature && !(await authenticateUser(promptMessage))) {
      return;
    }

    const outcome = await dispatch(
      submitPayment({
        userId,
        request: { quoteId: quote.id, reference: quote.reference },
      }),
    );
    if (outcome.status === 'created') {
      if (quote.requiresSignature) {
        await signTransaction(outcome.transaction);
      }
      openPaymentStatus(outcome.transaction.id);
    } else if (outcome.status === 'unknown') {
      navigation.replace('PaymentRecovery');
    } else if (hasErrorCode(outcome.error, 'quote_expired')) {
      setCurrentQuote({ quote, deadline: 0 });
      setIsExpirySheetOpen(true);
    } else {
      throw outcome.error;
    }
  }

  async function renewQuote() {
    setIsExpirySheetOpen(false);
    setCurrentQuote(
      addLocalDeadline(await createQuote({ quoteRequest: request }).unwrap()),
    );
  }

  return {
    quote,
    deadline,
    isBusy: isRunning,
    errorMessage: errorMessage ?? authenticationError,
    isExpirySheetOpen,
    closeExpirySheet: () => setIsExpirySheetOpen(false),
    confirmQuote: () => runAction(confirmQuote),
    renewQuote: () => runAction(renewQuote),
  };
}
