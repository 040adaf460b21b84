import { Fragment } from 'react';

import { WalletAssetCard } from '../../components/account/WalletAssetCard';
import {
  Card,
  CopyableRow,
  Notice,
  SectionTitle,
} from '../../components/common';
import { WalletAccessNotice } from '../../components/wallet/WalletAccessNotice';
import { useTranslation } from '../../hooks/useTranslation';
import type { WalletDetails } from '../../store/api/generated';
import { formatNetworkName } from '../../utils/assets';
import { listFundedAccounts } from '../../utils/walletBalance';
import { WalletValueCard } from './WalletValueCard';

interface WalletBalancesProps {
  wallet: WalletDetails;
}

export function WalletBalances({ wallet }: WalletBalancesProps) {
  const { t } = useTranslation();
  const accounts = listFundedAccounts(wallet);
  const networks = [
    ...new Set(accounts.flatMap(({ asset }) => asset.network ?? [])),
  ];

  return (
    <>
      <WalletValueCard wallet={wallet} />
      <WalletAccessNotice />
      {accounts.length === 0 && wallet.asOf && (
        <Notice
          icon="wallet-outline"
          title={t('wallet.noAssets.title')}
          message={t('wallet.noAssets.hint')}
        />
      )}
      {networks.map((network) => (
        <Fragment key={network}>
          <SectionTitle title={formatNetworkName(network)} />
          {accounts
            .filter(({ asset }) => asset.network === network)
            .map((account) => (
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
