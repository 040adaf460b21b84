import { useTranslation } from '../../hooks/useTranslation';
import type { AccountBalance } from '../../store/api/generated';
import { Badge } from '../common';

interface AccountBadgeProps {
  account: AccountBalance;
}

/** Marks an account that is frozen, closed or valued at a stale price. */
export function AccountBadge({ account }: AccountBadgeProps) {
  const { t } = useTranslation();

  if (account.status !== 'active') {
    return <Badge label={t(`account.status.${account.status}`)} tone="error" />;
  }
  return account.isPriceStale ? (
    <Badge label={t('account.priceStale')} tone="warning" />
  ) : null;
}
