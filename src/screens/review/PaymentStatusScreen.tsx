import { useEffect } from 'react';

import {
  Button,
  ButtonRow,
  type IconName,
  OfflineNotice,
  QueryContent,
  Screen,
  STATUS_TONES,
} from '../../components/common';
import { AmountSummaryCard } from '../../components/payments/AmountSummaryCard';
import { OutcomeHeader } from '../../components/payments/OutcomeHeader';
import { AmountsCard } from '../../components/transactions/AmountsCard';
import { CounterpartyCard } from '../../components/transactions/CounterpartyCard';
import { FailureNotice } from '../../components/transactions/FailureNotice';
import { TransactionTimeline } from '../../components/transactions/TransactionTimeline';
import { WalletSteps } from '../../components/wallet/WalletSteps';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import {
  type TransactionResponse,
  type TransactionStatus,
  useGetTransactionQuery,
} from '../../store/api/generated';
import { shortenAddress } from '../../utils/identifiers';
import { getReceivedAmount } from '../../utils/quotes';

const STATUS_ICONS: Record<TransactionStatus, IconName> = {
  draft: 'time-outline',
  awaiting_signature: 'finger-print',
  submitted: 'paper-plane-outline',
  processing: 'paper-plane-outline',
  completed: 'checkmark',
  failed: 'close',
  returned: 'return-down-back',
  cancelled: 'close',
};

interface PaymentProgressProps {
  transaction: TransactionResponse;
}

function PaymentProgress({ transaction }: PaymentProgressProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { haptics } = useServices();
  const { kind, status, counterparty } = transaction;
  const isInTransit = status === 'submitted' || status === 'processing';
  const { amount, assetId } = getReceivedAmount({
    kind,
    from: transaction.currency,
    to: transaction.currencyOut,
    amountIn: transaction.amount,
    amountOut: transaction.amountOut,
  });

  useEffect(() => {
    if (status === 'completed') {
      haptics.playSuccess();
    }
  }, [status, haptics]);

  function formatSubject(): string {
    if (
      kind === 'conversion' ||
      kind === 'vault_deposit' ||
      kind === 'vault_withdraw'
    ) {
      return t(`paymentStatus.subject.${kind}`);
    }
    return t('paymentStatus.subject.recipient', {
      name: counterparty.name ?? shortenAddress(counterparty.address ?? ''),
    });
  }

  return (
    <>
      <OutcomeHeader
        icon={STATUS_ICONS[status]}
        tone={isInTransit ? 'primary' : STATUS_TONES[status]}
        title={t(`paymentStatus.title.${status}`)}
        message={isInTransit ? t('paymentStatus.inTransitHint') : undefined}
      />
      <AmountSummaryCard
        label={formatSubject()}
        amount={formatAmount(amount, assetId)}
        caption={transaction.reference}
      />
      <FailureNotice transaction={transaction} />
      {/* A resumed signature is checked against these terms, and no longer against the quote. */}
      {status === 'awaiting_signature' && (
        <>
          <CounterpartyCard transaction={transaction} />
          <AmountsCard transaction={transaction} />
        </>
      )}
      <WalletSteps transaction={transaction} />
      <TransactionTimeline transaction={transaction} />
    </>
  );
}

export function PaymentStatusScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentStatus'>) {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const query = useGetTransactionQuery({ transactionId });

  return (
    <Screen
      hasBackButton={false}
      onRefresh={query.refetch}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('paymentStatus.details')}
            onPress={() =>
              navigation.replace('TransactionDetail', { transactionId })
            }
          />
          <Button
            variant={
              query.data?.status === 'awaiting_signature'
                ? 'secondary'
                : 'primary'
            }
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </ButtonRow>
      }
    >
      <QueryContent query={query}>
        {(transaction) => <PaymentProgress transaction={transaction} />}
      </QueryContent>
      <OfflineNotice fetchedAt={query.fulfilledTimeStamp} />
    </Screen>
  );
}
