import { MenuRow } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { TransactionResponse } from '../../store/api/generated';

interface RelatedTransactionLinkProps {
  transaction: TransactionResponse;
}

/** Links a returned payment and its credit to each other. */
export function RelatedTransactionLink({
  transaction,
}: RelatedTransactionLinkProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const transactionId = transaction.relatedTransactionId;
  const target = transaction.status === 'returned' ? 'credit' : 'original';

  if (transactionId === null) {
    return null;
  }
  return (
    <MenuRow
      icon="return-down-back"
      title={t(`transactions.detail.related.${target}.title`)}
      subtitle={t(`transactions.detail.related.${target}.hint`)}
      onPress={() => navigation.push('TransactionDetail', { transactionId })}
    />
  );
}
