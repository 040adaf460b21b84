import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type {
  DuplicatePayment,
  PayeeNameCheck,
} from '../../store/api/generated';
import { Notice } from '../common';

interface PaymentWarningsProps {
  payeeCheck: PayeeNameCheck | null;
  duplicatePayment: DuplicatePayment | null;
}

/** Neither warning blocks the payment. */
export function PaymentWarnings({
  payeeCheck,
  duplicatePayment,
}: PaymentWarningsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();

  return (
    <>
      {payeeCheck && payeeCheck.result !== 'match' && (
        <Notice
          tone={payeeCheck.result === 'no_match' ? 'error' : 'warning'}
          title={t(`review.payeeCheck.${payeeCheck.result}.title`)}
          message={t(`review.payeeCheck.${payeeCheck.result}.message`, {
            name: payeeCheck.actualName ?? '',
          })}
        />
      )}
      {duplicatePayment && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title={t('review.duplicate.title')}
          message={t('review.duplicate.message', {
            date: formatDate(duplicatePayment.createdAt),
          })}
          action={{
            label: t('review.duplicate.view'),
            onPress: () =>
              navigation.navigate('TransactionDetail', {
                transactionId: duplicatePayment.id,
              }),
          }}
        />
      )}
    </>
  );
}
