import { VerificationBanner } from '../../components/account/VerificationBanner';
import { AppText, MenuGroup, MenuRow, Screen } from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useGetOverviewQuery } from '../../store/api/generated';
import { ProfilePanel } from './ProfilePanel';

export function MenuScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { features } = useCurrentUser();
  const { data: overview } = useGetOverviewQuery();
  // A wallet and its positions stay reachable after their capability is removed.
  const hasWalletAccess = features.canUseWallet || Boolean(overview?.wallet);
  const hasVaultAccess =
    features.canUseVaults || Boolean(overview?.vaultPositions.length);

  return (
    <Screen hasBackButton={false} panel={<ProfilePanel />}>
      <VerificationBanner />
      <MenuGroup title={t('menu.groups.money')}>
        {features.canPay && (
          <MenuRow
            icon="people-outline"
            title={t('menu.suppliers')}
            onPress={() => navigation.navigate('Suppliers')}
          />
        )}
        {hasWalletAccess && (
          <MenuRow
            icon="wallet-outline"
            title={t('menu.wallet')}
            onPress={() => navigation.navigate('Wallet')}
          />
        )}
        {hasVaultAccess && (
          <MenuRow
            icon="trending-up"
            title={t('menu.vaults')}
            onPress={() => navigation.navigate('Vaults')}
          />
        )}
        <MenuRow
          icon="document-text-outline"
          title={t('menu.statements')}
          onPress={() => navigation.navigate('Statements')}
        />
      </MenuGroup>
      <MenuGroup title={t('menu.groups.account')}>
        <MenuRow
          icon="settings-outline"
          title={t('menu.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
        <MenuRow
          icon="speedometer-outline"
          title={t('menu.capabilities')}
          onPress={() => navigation.navigate('Capabilities')}
        />
        <MenuRow
          icon="information-circle-outline"
          title={t('legal.title')}
          onPress={() => navigation.navigate('Legal')}
        />
      </MenuGroup>
      <AppText variant="bodySmall" tone="textSecondary" align="center">
        {t('legal.summary')}
      </AppText>
    </Screen>
  );
}
