import { VerificationBanner } from '../../components/account/VerificationBanner';
import { EmptyState, Notice, Screen } from '../../components/common';
import { FormPlaceholder } from '../../components/payments/FormPlaceholder';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import {
  useListAssetsQuery,
  useListConversionOptionsQuery,
} from '../../store/api/generated';
import { ConversionForm } from './ConversionForm';

export function ConvertScreen({
  navigation,
  route,
}: RootScreenProps<'Convert'>) {
  const { t } = useTranslation();
  const assetsQuery = useListAssetsQuery();
  const optionsQuery = useListConversionOptionsQuery();
  const title = t('convert.title');

  if (!optionsQuery.data || !assetsQuery.data) {
    return (
      <FormPlaceholder title={title} queries={[optionsQuery, assetsQuery]} />
    );
  }

  const { items, needsWallet } = optionsQuery.data;
  const walletAction = needsWallet
    ? {
        label: t('convert.openWallet'),
        onPress: () => navigation.navigate('Wallet'),
      }
    : undefined;

  if (items.length === 0) {
    return (
      <Screen title={title}>
        <VerificationBanner />
        <EmptyState
          icon="swap-horizontal-outline"
          title={t('convert.emptyTitle')}
          hint={t('convert.emptyHint')}
          action={walletAction}
        />
      </Screen>
    );
  }
  return (
    <ConversionForm
      options={items}
      assets={assetsQuery.data.items}
      defaults={route.params ?? {}}
    >
      {walletAction && (
        <Notice
          icon="wallet-outline"
          message={t('convert.walletHint')}
          action={walletAction}
        />
      )}
    </ConversionForm>
  );
}
