import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Translate } from '../../services/i18n';
import type { TransactionListItem } from '../../store/api/generated';
import { isZeroAmount } from '../../utils/amounts';
import { formatNetworkName, getAssetNetwork } from '../../utils/assets';
import { joinDetails } from '../../utils/text';
import { isVaultTransaction, isVoided } from '../../utils/transactions';
import { ListRow, StatusChip } from '../common';
import { formatTransactionTitle } from './formatTransactionTitle';
import { TransactionAmount } from './TransactionAmount';
import { TransactionIcon } from './TransactionIcon';

interface TransactionRowProps {
  transaction: TransactionListItem;
  /** The account whose list contains the row. It determines the sign of an internal move. */
  accountId?: string;
}

function formatSubtitle(
  transaction: TransactionListItem,
  t: Translate,
): string | null {
  if (isVaultTransaction(transaction)) {
    return transaction.counterpartyName;
  }
  if (transaction.direction === 'in' && transaction.relatedTransactionId) {
    return joinDetails(t('transactions.returnCredit'), transaction.reference);
  }
  const network =
    getAssetNetwork(transaction.currencyOut) ??
    getAssetNetwork(transaction.currency);
  return joinDetails(
    network ? formatNetworkName(network) : transaction.rail,
    transaction.reference,
  );
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  accountId,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const { formatCompactAmount } = useFormatters();
  const navigation = useRootNavigation();
  const { fontScale } = useWindowDimensions();
  const isCompactLayout = useIsCompactLayout();
  const { id, conversionCost, currency, status } = transaction;
  const hasCost = !isZeroAmount(conversionCost) && !isVoided(transaction);

  return (
    <ListRow
      title={formatTransactionTitle(transaction, t)}
      subtitle={formatSubtitle(transaction, t)}
      footnote={
        hasCost
          ? t('transactions.cost', {
              amount: formatCompactAmount(conversionCost, currency),
            })
          : null
      }
      maxLines={Math.round(fontScale)}
      leading={
        !isCompactLayout && <TransactionIcon transaction={transaction} />
      }
      trailing={
        <>
          <TransactionAmount transaction={transaction} accountId={accountId} />
          <StatusChip status={status} />
        </>
      }
      onPress={() =>
        navigation.navigate('TransactionDetail', { transactionId: id })
      }
    />
  );
});
