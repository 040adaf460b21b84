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
      {capabilities.map((capability) => (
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
