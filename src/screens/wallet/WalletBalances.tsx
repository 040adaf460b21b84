import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { WalletAssetCard } from '../../components/account/WalletAssetCard';
import {
  AppText,
  Badge,
  Button,
  ButtonRow,
  Card,
  CopyableRow,
  HeadlineAmount,
  Notice,
  SectionTitle,
} from '../../components/common';
import { WalletAccessNotice } from '../../components/wallet/WalletAccessNotice';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import type { WalletAccess } from '../../hooks/useWalletAccess';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { WalletDetails } from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { isZeroAmount } from '../../utils/amounts';
import { formatNetworkName } from '../../utils/assets';

interface WalletBalancesProps {
  wallet: WalletDetails;
  access: WalletAccess;
}

function WalletValueCard({ wallet, access }: WalletBalancesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatBalance } = useBalanceFormatter();
  const navigation = useRootNavigation();
  const { features } = useCurrentUser();
  const outgoingDisabledReason = useOutgoingDisabledReason();

  return (
    <Card variant="raised" style={styles.card}>
      <View accessible style={styles.figure}>
        {(access === 'watchOnly' || access === 'keyMissing') && (
          <Badge label={t('wallet.watchOnlyBadge')} tone="warning" />
        )}
        <AppText variant="bodySmall" tone="textSecondary">
          {t('wallet.totalValue')}
        </AppText>
        <HeadlineAmount>
          {wallet.totalValue === null
            ? t('wallet.valueUnavailable')
            : formatBalance(wallet.totalValue, wallet.currency)}
        </HeadlineAmount>
        <AppText variant="bodySmall" tone="textSecondary" align="center">
          {wallet.asOf
            ? t('wallet.balancesAsOf', {
                time: formatDate(wallet.asOf, 'dateTime'),
              })
            : t('wallet.balancesPending')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label={t('wallet.receiveAction')}
          variant="secondary"
          onPress={() => navigation.navigate('Receive', { method: 'wallet' })}
        />
        {features.canSendFromWallet && (
          <Button
            label={t('wallet.sendAction')}
            isDisabled={access !== 'ready' || outgoingDisabledReason !== null}
            onPress={() => navigation.navigate('WalletSend')}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

export function WalletBalances({ wallet, access }: WalletBalancesProps) {
  const { t } = useTranslation();
  const fundedAccounts = wallet.assets.filter(
    ({ balance }) => !isZeroAmount(balance),
  );
  const sections = wallet.networks
    .map((network) => ({
      network,
      accounts: fundedAccounts.filter(({ asset }) => asset.network === network),
    }))
    .filter(({ accounts }) => accounts.length > 0);

  return (
    <>
      <WalletValueCard wallet={wallet} access={access} />
      <WalletAccessNotice />
      {sections.length === 0 && wallet.asOf && (
        <Notice
          icon="wallet-outline"
          title={t('wallet.noAssets.title')}
          message={t('wallet.noAssets.hint')}
        />
      )}
      {sections.map(({ network, accounts }) => (
        <Fragment key={network}>
          <SectionTitle title={formatNetworkName(network)} />
          {accounts.map((account) => (
            <WalletAssetCard
              key={account.id}
              account={account}
              displayCurrency={wallet.currency}
            />
          ))}
        </Fragment>
      ))}
      <SectionTitle title={t('wallet.details')} />
      <Card>
        <CopyableRow
          label={t('wallet.address')}
          value={wallet.address}
          format="address"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  figure: { alignItems: 'center' },
});
