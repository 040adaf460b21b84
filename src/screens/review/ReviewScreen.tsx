import {
  Button,
  ConfirmationSheet,
  Notice,
  Screen,
} from '../../components/common';
import { PaymentWarnings } from '../../components/payments/PaymentWarnings';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import type { RootScreenProps } from '../../navigation/types';
import { QuoteCountdown } from './QuoteCountdown';
import { QuoteNotes } from './QuoteNotes';
import { QuoteSummary } from './QuoteSummary';
import { QuoteTermsCard } from './QuoteTermsCard';
import { useBackLock } from '../../navigation/useBackLock';
import { useQuoteReview } from './useQuoteReview';

export function ReviewScreen({ route }: RootScreenProps<'Review'>) {
  const { t } = useTranslation();
  const { request } = route.params;
  const { quote, ...review } = useQuoteReview(request, route.params.quote);
  const outgoingDisabledReason = useOutgoingDisabledReason();
  const { signingBlocker } = useWalletAccess();
  useBackLock(review.isBusy);

  return (
    <Screen
      title={t(`review.title.${request.kind}`)}
      footer={
        <>
          <Notice tone="error" message={review.errorMessage} />
          <QuoteCountdown
            key={review.deadline}
            deadline={review.deadline}
            onRenew={review.renewQuote}
          />
          <Button
            label={t('common.confirm')}
            icon="finger-print"
            isLoading={review.isBusy}
            disabledReason={
              outgoingDisabledReason ??
              (quote.requiresSignature ? signingBlocker : null)
            }
            onPress={review.confirmQuote}
          />
        </>
      }
    >
      <PaymentWarnings
        payeeCheck={quote.payeeCheck}
        duplicatePayment={quote.duplicatePayment}
      />
      <QuoteSummary kind={request.kind} quote={quote} />
      <QuoteTermsCard quote={quote} />
      <QuoteNotes quote={quote} />
      <ConfirmationSheet
        isVisible={review.isExpirySheetOpen}
        title={t('review.expirySheet.title')}
        message={t('review.expirySheet.message')}
        confirmLabel={t('review.expirySheet.confirm')}
        onConfirm={review.renewQuote}
        onCancel={review.closeExpirySheet}
      />
    </Screen>
  );
}
