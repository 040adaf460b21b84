import { Notice } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import {
  type PaymentOption,
  useListCapabilitiesQuery,
} from '../../store/api/generated';

interface LimitNoticeProps {
  option: PaymentOption;
}

/** Shows a bank rail's limits. Only the server can tell which limit covers a stablecoin, so the review shows that one. */
export function LimitNotice({ option }: LimitNoticeProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { data } = useListCapabilitiesQuery();
  const capability = data?.items.find(
    ({ rail, currency }) => rail === option.rail && currency === option.toAsset,
  );

  if (!capability) {
    return null;
  }
  return (
    <Notice
      icon="speedometer-outline"
      message={t('pay.limits', {
        rail: capability.rail,
        limit: formatAmount(capability.perTxLimit, capability.currency),
        remaining: formatAmount(
          capability.remainingDailyLimit,
          capability.currency,
        ),
      })}
    />
  );
}
