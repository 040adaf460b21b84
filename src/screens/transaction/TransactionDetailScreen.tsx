import {
  OfflineNotice,
  QueryContent,
  Screen,
  SectionTitle,
} from '../../components/common';
import { DuplicatePaymentButton } from '../../components/payments/DuplicatePaymentButton';
import { AmountsCard } from '../../components/transactions/AmountsCard';
import { CounterpartyCard } from '../../components/transactions/CounterpartyCard';
import { FailureNotice } from '../../components/transactions/FailureNotice';
import { TransactionTimeline } from '../../components/transactions/TransactionTimeline';
import { WalletSteps } from '../../components/wallet/WalletSteps';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { useGetTransactionQuery } from '../../store/api/generated';
import { isPending } from '../../utils/transactions';
import { IdentifiersCard } from './IdentifiersCard';
import { PaymentProofButton } from './PaymentProofButton';
import { RelatedTransactionLink } from './RelatedTransactionLink';
import { TransactionHeaderCard } from './TransactionHeaderCard';

export function TransactionDetailScreen({
  route,
}: RootScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const query = useGetTransactionQuery({
    transactionId: route.params.transactionId,
  });

  return (
    <Screen
      title={t(
        query.currentData
          ? `transactions.kind.${query.currentData.kind}`
          : 'transactions.detail.title',
      )}
      onRefresh={query.refetch}
    >
      <OfflineNotice fetchedAt={query.fulfilledTimeStamp} />
      <QueryContent query={query}>
        {(transaction) => (
          <>
            <TransactionHeaderCard transaction={transaction} />
            <FailureNotice transaction={transaction} />
            <RelatedTransactionLink transaction={transaction} />
            <WalletSteps transaction={transaction} />
            <TransactionTimeline transaction={transaction} />
            {/* Repeating a pending payment would usually pay an invoice twice. */}
            {!isPending(transaction) && (
              <DuplicatePaymentButton transaction={transaction} />
            )}
            <PaymentProofButton transaction={transaction} />
            <SectionTitle title={t('transactions.detail.amounts')} />
            <AmountsCard transaction={transaction} />
            <SectionTitle title={t('transactions.detail.details')} />
            <CounterpartyCard transaction={transaction} />
            <IdentifiersCard transaction={transaction} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
