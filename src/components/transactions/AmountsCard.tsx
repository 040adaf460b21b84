import { Divider } from 'react-native-paper';

import { Card, DetailRow } from '../common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { TransactionResponse } from '../../store/api/generated';
import { isZeroAmount } from '../../utils/amounts';
import {
  isPending,
  isVaultTransaction,
  isVoided,
} from '../../utils/transactions';

interface AmountsCardProps {
  transaction: TransactionResponse;
}

function NetworkFeeRow({ transaction }: AmountsCardProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const feeName = isPending(transaction) ? 'maxNetworkFee' : 'networkFee';
  const fee = transaction[feeName];

  if (fee === null || transaction.networkFeeCurrency === null) {
    return null;
  }
  return (
    <DetailRow
      label={t(`transactions.detail.${feeName}`)}
      value={formatAmount(fee, transaction.networkFeeCurrency)}
    />
  );
}

function ConversionRows({ transaction }: AmountsCardProps) {
  const { t } = useTranslation();
  const { formatAmount, formatRate } = useFormatters();
  const { currency, currencyOut, rate, midRate, conversionCost } = transaction;

  if (
    rate === null ||
    currency === currencyOut ||
    isVaultTransaction(transaction)
  ) {
    return null;
  }
  return (
    <>
      <Divider />
      <DetailRow
        label={t('transactions.detail.convertedAmount')}
        value={formatAmount(transaction.amountOut, currencyOut)}
      />
      <DetailRow
        label={t('transactions.detail.rate')}
        value={formatRate(rate, currency, currencyOut)}
      />
      {midRate !== null && (
        <DetailRow
          label={t('transactions.detail.midRate')}
          value={formatRate(midRate, currency, currencyOut)}
        />
      )}
      <DetailRow
        label={t('transactions.detail.conversionCost')}
        value={formatAmount(conversionCost, currency)}
      />
    </>
  );
}

export function AmountsCard({ transaction }: AmountsCardProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { amount, amountOut, currency, currencyOut, fee, total } = transaction;

  // The input leg of a withdrawal is in vault shares, which the app never shows.
  if (transaction.kind === 'vault_withdraw') {
    return (
      <Card>
        <DetailRow
          label={t('transactions.detail.amount')}
          value={formatAmount(amountOut, currencyOut)}
        />
        <NetworkFeeRow transaction={transaction} />
      </Card>
    );
  }
  return (
    <Card>
      <DetailRow
        label={t('transactions.detail.amount')}
        value={formatAmount(amount, currency)}
      />
      <DetailRow
        label={t('transactions.detail.fee')}
        value={
          isZeroAmount(fee) ? t('review.noFee') : formatAmount(fee, currency)
        }
      />
      {transaction.direction !== 'in' && (
        <DetailRow
          label={t('transactions.detail.total')}
          value={
            isVoided(transaction)
              ? t('transactions.detail.notCharged')
              : formatAmount(total, currency)
          }
          isTotal
        />
      )}
      <NetworkFeeRow transaction={transaction} />
      <ConversionRows transaction={transaction} />
    </Card>
  );
}
