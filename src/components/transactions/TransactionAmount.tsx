import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { TransactionListItem } from '../../store/api/generated';
import { getDisplayAmount, isVoided } from '../../utils/transactions';
import { AmountText, HeadlineAmount } from '../common';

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
  const isStruckThrough = isVoided(transaction);
  const options = { hasPlusSign: isCredit && !isStruckThrough };
  const postedTone = isCredit ? 'success' : 'text';
  const tone = isStruckThrough ? 'textSecondary' : postedTone;

  return isHeadline ? (
    <HeadlineAmount align="center" tone={tone}>
      {formatAmount(amount, assetId, options)}
    </HeadlineAmount>
  ) : (
    <AmountText
      variant="titleMedium"
      align="right"
      tone={tone}
      style={isStruckThrough && styles.voided}
    >
      {formatCompactAmount(amount, assetId, options)}
    </AmountText>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
