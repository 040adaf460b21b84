import { WalletAssetCard } from '../../components/account/WalletAssetCard';
import { MenuRow, SectionTitle } from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Overview } from '../../store/api/generated';
import { listFundedAccounts } from '../../utils/walletBalance';

interface WalletSectionProps {
  overview: Overview;
}

export function WalletSection({ overview }: WalletSectionProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { features } = useCurrentUser();
  const openWallet = () => navigation.navigate('Wallet');

  if (overview.wallet === null) {
    return (
      features.canUseWallet && (
        <>
          <SectionTitle title={t('home.wallet.title')} />
          <MenuRow
            icon="wallet-outline"
            title={t('home.wallet.missingTitle')}
            subtitle={t('home.wallet.missingHint')}
            onPress={openWallet}
          />
        </>
      )
    );
  }

  const fundedAccounts = listFundedAccounts(overview.wallet);
  return (
    <>
      <SectionTitle
        title={t('home.wallet.title')}
        action={{ label: t('home.wallet.open'), onPress: openWallet }}
      />
      {fundedAccounts.map((account) => (
        <WalletAssetCard
          key={account.id}
          account={account}
          displayCurrency={overview.currency}
        />
      ))}
      {fundedAccounts.length === 0 && (
        <MenuRow
          icon="qr-code-outline"
          title={t('home.wallet.emptyTitle')}
          subtitle={t('home.wallet.emptyHint')}
          onPress={() => navigation.navigate('Receive', { method: 'wallet' })}
        />
      )}
    </>
  );
}
