import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { TransactionResponse } from '../../store/api/generated';
import { Button } from '../common';

interface DuplicatePaymentButtonProps {
  transaction: TransactionResponse;
}

/** Opens the payment form with a past payment's values. Renders nothing for other transactions. */
export function DuplicatePaymentButton({
  transaction,
}: DuplicatePaymentButtonProps) {
  const { t } = useTranslation();
  const { features } = useCurrentUser();
  const navigation = useRootNavigation();
  const disabledReason = useOutgoingDisabledReason();
  const { kind, supplierId } = transaction;

  if (kind !== 'payment' || supplierId === null || !features.canPay) {
    return null;
  }

  return (
    <Button
      label={t('pay.duplicatePayment')}
      icon="repeat"
      disabledReason={disabledReason}
      onPress={() =>
        navigation.push('PaymentForm', {
          supplierId,
          amount: transaction.amountOut,
          reference: transaction.reference,
          fromAsset: transaction.currency,
          toAsset: transaction.currencyOut,
        })
      }
    />
  );
}
