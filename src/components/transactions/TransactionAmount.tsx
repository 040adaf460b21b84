import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { TransactionListItem } from '../../store/api/generated';
import { getDisplayAmount, isVoided } from '../../utils/transactions';
import { AppText, HeadlineAmount } from '../common';

interface TransactionAmountProps {
  transaction: TransactionListItem;
  accountId?: string;
  /** A headline shows every digit. */
  isHeadline?: boolean;
}

export function TransactionAmount({
  transaction,
  accountId,
  isHeadline = false,
}: TransactionAmountProps) {
  const { formatAmount, formatCompactAmount } = useFormatters();
  const { amount, assetId, isCredit } = getDisplayAmount(
    transaction,
    accountId,
  );
  const options = { hasPlusSign: isCredit };
  const textProps = isVoided(transaction)
    ? ({ tone: 'textSecondary', style: styles.voided } as const)
    : ({ tone: isCredit ? 'success' : 'text' } as const);

  return isHeadline ? (
    <HeadlineAmount align="center" {...textProps}>
      {formatAmount(amount, assetId, options)}
    </HeadlineAmount>
  ) : (
    <AppText variant="titleMedium" align="right" {...textProps}>
      {formatCompactAmount(amount, assetId, options)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
