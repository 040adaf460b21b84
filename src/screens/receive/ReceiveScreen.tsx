import { useState } from 'react';

import { VerificationBanner } from '../../components/account/VerificationBanner';
import {
  EmptyState,
  QueryContent,
  Screen,
  SegmentedControl,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { useGetOverviewQuery, type Overview } from '../../store/api/generated';
import { canReceiveTransfers } from '../../utils/bankDetails';
import { BankReceiveDetails } from './BankReceiveDetails';
import { WalletReceiveDetails } from './WalletReceiveDetails';

const METHODS = ['bank', 'wallet'] as const;

export function ReceiveScreen({ route }: RootScreenProps<'Receive'>) {
  const { t } = useTranslation();
  const { features } = useCurrentUser();
  const query = useGetOverviewQuery();
  const { accountId, assetId, method: initialMethod } = route.params ?? {};
  const [method, setMethod] = useState(
    initialMethod ?? (assetId ? 'wallet' : 'bank'),
  );

  function renderDetails({ accounts, wallet }: Overview) {
    const receivingAccounts = accounts.filter(canReceiveTransfers);
    const details = {
      bank: receivingAccounts.length > 0 && (
        <BankReceiveDetails
          accounts={receivingAccounts}
          initialAccountId={accountId}
        />
      ),
      wallet: (features.canUseWallet || wallet !== null) && (
        <WalletReceiveDetails initialAssetId={assetId} />
      ),
    };

    if (details.bank && details.wallet) {
      return (
        <>
          <SegmentedControl
            label={t('receive.method')}
            options={METHODS.map((value) => ({
              value,
              label: t(`receive.methods.${value}`),
            }))}
            value={method}
            onChange={setMethod}
          />
          {details[method]}
        </>
      );
    }
    return (
      details.bank ||
      details.wallet || (
        <EmptyState
          icon="qr-code-outline"
          title={t('receive.empty.title')}
          hint={t('receive.empty.hint')}
        />
      )
    );
  }

  return (
    <Screen title={t('receive.title')}>
      <VerificationBanner />
      <QueryContent query={query}>{renderDetails}</QueryContent>
    </Screen>
  );
}
