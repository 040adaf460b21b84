import { StyleSheet, View } from 'react-native';

import { AccountBadge } from '../../components/account/AccountBadge';
import { AppText, Card, HeadlineAmount } from '../../components/common';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import type { AccountBalance } from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { AccountActionButtons } from './AccountActionButtons';

interface AccountSummaryCardProps {
  account: AccountBalance;
  displayCurrency: string;
}

export function AccountSummaryCard({
  account,
  displayCurrency,
}: AccountSummaryCardProps) {
  const { t } = useTranslation();
  const { formatBalance, formatExactBalance, formatValue } =
    useBalanceFormatter();
  const compactBalance = formatBalance(account.balance, account.asset.id);
  const exactBalance = formatExactBalance(account.balance, account.asset.id);
  const caption =
    account.asset.id === displayCurrency
      ? null
      : formatValue(account.value, displayCurrency);

  return (
    <Card variant="raised" style={styles.card}>
      <View accessible style={styles.balance}>
        <AppText variant="bodySmall" tone="textSecondary">
          {t('account.balance')}
        </AppText>
        <HeadlineAmount align="center">{compactBalance}</HeadlineAmount>
        {exactBalance !== compactBalance && (
          <AppText variant="bodySmall" tone="textSecondary" align="center">
            {exactBalance}
          </AppText>
        )}
        {caption !== null && <AppText tone="textSecondary">{caption}</AppText>}
        <AccountBadge account={account} />
      </View>
      <AccountActionButtons account={account} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  balance: { alignItems: 'center' },
});
