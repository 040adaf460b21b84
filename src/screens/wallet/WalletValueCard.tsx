import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  Badge,
  Card,
  HeadlineAmount,
} from '../../components/common';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { WalletDetails } from '../../store/api/generated';
import { spacing } from '../../styles/theme';

interface WalletValueCardProps {
  wallet: WalletDetails;
}

export function WalletValueCard({
  wallet: { totalValue, currency, asOf },
}: WalletValueCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatBalance } = useBalanceFormatter();
  const navigation = useRootNavigation();
  const { features } = useCurrentUser();
  const { access } = useWalletAccess();
  const disabledReason = useOutgoingDisabledReason();
  const isSigningDisabled = access !== 'ready' || disabledReason !== null;

  return (
    <Card variant="raised" style={styles.card}>
      <View accessible style={styles.figure}>
        <View style={styles.label}>
          <AppText variant="bodySmall" tone="textSecondary">
            {t('wallet.totalValue')}
          </AppText>
          {(access === 'watchOnly' || access === 'keyMissing') && (
            <Badge label={t('wallet.watchOnlyBadge')} tone="warning" />
          )}
        </View>
        <HeadlineAmount>
          {totalValue === null
            ? t('wallet.valueUnavailable')
            : formatBalance(totalValue, currency)}
        </HeadlineAmount>
        <AppText variant="bodySmall" tone="textSecondary" align="center">
          {asOf
            ? t('wallet.balancesAsOf', { time: formatDate(asOf, 'dateTime') })
            : t('wallet.balancesPending')}
        </AppText>
      </View>
      <View style={styles.actions}>
        <ActionButton
          icon="arrow-down"
          label={t('wallet.receiveAction')}
          onPress={() => navigation.navigate('Receive', { method: 'wallet' })}
        />
        {features.canSendFromWallet && (
          <ActionButton
            icon="arrow-up"
            label={t('wallet.sendAction')}
            isDisabled={isSigningDisabled}
            onPress={() => navigation.navigate('WalletSend')}
          />
        )}
        {features.canConvert && (
          <ActionButton
            icon="swap-horizontal"
            label={t('convert.title')}
            isDisabled={isSigningDisabled}
            onPress={() => navigation.navigate('Convert')}
          />
        )}
        {features.canUseVaults && (
          <ActionButton
            icon="trending-up"
            label={t('vaults.title')}
            onPress={() => navigation.navigate('Vaults')}
          />
        )}
      </View>
      {disabledReason && (
        <AppText variant="bodySmall" tone="textSecondary" align="center">
          {disabledReason}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  figure: { alignItems: 'center' },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});
