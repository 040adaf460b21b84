import { SecurityHoldNotice } from '../../components/account/SecurityHoldNotice';
import { VerificationBanner } from '../../components/account/VerificationBanner';
import {
  Notice,
  OfflineNotice,
  QueryContent,
  Screen,
} from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import { useGetOverviewQuery } from '../../store/api/generated';
import { FiatAccountsSection } from './FiatAccountsSection';
import { PendingSummaryRow } from './PendingSummaryRow';
import { TotalValuePanel } from './TotalValuePanel';
import { VaultsSection } from './VaultsSection';
import { WalletSection } from './WalletSection';

export function HomeScreen() {
  const { t } = useTranslation();
  const query = useGetOverviewQuery();

  return (
    <Screen
      hasBackButton={false}
      panel={
        <TotalValuePanel overview={query.data} isLoading={query.isFetching} />
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice fetchedAt={query.data?.asOf} />
      <VerificationBanner />
      <SecurityHoldNotice />
      <QueryContent query={query}>
        {(overview) => (
          <>
            {overview.hasMissingPrice && (
              <Notice tone="warning" message={t('home.priceMissing')} />
            )}
            {overview.hasStalePrice && (
              <Notice tone="warning" message={t('home.priceStale')} />
            )}
            <PendingSummaryRow overview={overview} />
            <FiatAccountsSection overview={overview} />
            <WalletSection overview={overview} />
            <VaultsSection overview={overview} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
