import { StyleSheet } from 'react-native';

import { AppText, Card, StatusChip } from '../../components/common';
import { formatTransactionTitle } from '../../components/transactions/formatTransactionTitle';
import { TransactionAmount } from '../../components/transactions/TransactionAmount';
import { TransactionIcon } from '../../components/transactions/TransactionIcon';
import { useTranslation } from '../../hooks/useTranslation';
import type { TransactionResponse } from '../../store/api/generated';
import { sizes, spacing } from '../../styles/theme';

interface TransactionHeaderCardProps {
  transaction: TransactionResponse;
}

export function TransactionHeaderCard({
  transaction,
}: TransactionHeaderCardProps) {
  const { t } = useTranslation();

  return (
    <Card accessible variant="raised" style={styles.card}>
      <TransactionIcon transaction={transaction} size={sizes.control} />
      <AppText variant="bodyLarge" align="center" style={styles.title}>
        {formatTransactionTitle(transaction, t)}
      </AppText>
      <TransactionAmount transaction={transaction} isHeadline />
      <StatusChip status={transaction.status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2 },
  title: { maxWidth: '100%', marginTop: spacing.sm },
});
