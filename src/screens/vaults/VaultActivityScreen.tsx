import { Screen } from '../../components/common';
import { AccountTransactionList } from '../../components/transactions/AccountTransactionList';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';

export function VaultActivityScreen({
  route,
}: RootScreenProps<'VaultActivity'>) {
  const { t } = useTranslation();

  return (
    <Screen title={t('vaults.activity.title')} isScrollable={false}>
      <AccountTransactionList
        accountId={route.params.accountId}
        header={null}
      />
    </Screen>
  );
}
