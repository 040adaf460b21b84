import { FiatAccountCard } from '../../components/account/FiatAccountCard';
import { EmptyState, SectionTitle } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import type { Overview } from '../../store/api/generated';

interface FiatAccountsSectionProps {
  overview: Overview;
}

export function FiatAccountsSection({ overview }: FiatAccountsSectionProps) {
  const { t } = useTranslation();

  if (overview.accounts.length === 0) {
    return (
      <EmptyState
        icon="business-outline"
        title={t('home.accounts.emptyTitle')}
        hint={t('home.accounts.emptyHint')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('home.accounts.title')} />
      {overview.accounts.map((account) => (
        <FiatAccountCard
          key={account.id}
          account={account}
          displayCurrency={overview.currency}
        />
      ))}
    </>
  );
}
