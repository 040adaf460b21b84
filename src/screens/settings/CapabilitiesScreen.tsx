import {
  EmptyState,
  Notice,
  OfflineNotice,
  QueryContent,
  Screen,
} from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import {
  type CapabilityResponse,
  useListCapabilitiesQuery,
} from '../../store/api/generated';
import { CapabilityCard } from './CapabilityCard';

const CRYPTO_RAILS = ['ONCHAIN', 'RAMP'];

function sortBankRailsFirst(capabilities: CapabilityResponse[]) {
  return [
    ...capabilities.filter(({ rail }) => !CRYPTO_RAILS.includes(rail)),
    ...capabilities.filter(({ rail }) => CRYPTO_RAILS.includes(rail)),
  ];
}

interface CapabilityCardsProps {
  capabilities: CapabilityResponse[];
}

function CapabilityCards({ capabilities }: CapabilityCardsProps) {
  const { t } = useTranslation();

  if (capabilities.length === 0) {
    return (
      <EmptyState
        icon="speedometer-outline"
        title={t('settings.capabilities.emptyTitle')}
        hint={t('settings.capabilities.emptyHint')}
      />
    );
  }
  return (
    <>
      {sortBankRailsFirst(capabilities).map((capability) => (
        <CapabilityCard
          key={`${capability.rail} ${capability.currency}`}
          capability={capability}
        />
      ))}
      <Notice message={t('settings.capabilities.changeHint')} />
    </>
  );
}

export function CapabilitiesScreen() {
  const { t } = useTranslation();
  const query = useListCapabilitiesQuery();

  return (
    <Screen title={t('menu.capabilities')} onRefresh={query.refetch}>
      <OfflineNotice fetchedAt={query.fulfilledTimeStamp} />
      <QueryContent query={query}>
        {({ items }) => <CapabilityCards capabilities={items} />}
      </QueryContent>
    </Screen>
  );
}
