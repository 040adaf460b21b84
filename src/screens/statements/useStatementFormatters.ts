import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { StatementAccount } from '../../store/api/generated';
import { formatNetworkName } from '../../utils/assets';
import type { DateRange } from '../../utils/periodPresets';

export function useStatementFormatters() {
  const { t } = useTranslation();
  const { formatAccountName, formatDate } = useFormatters();

  function formatAccount({
    kind,
    asset,
  }: Pick<StatementAccount, 'kind' | 'asset'>): string {
    return kind === 'vault' && asset.network
      ? t('common.assetOnNetwork', {
          symbol: asset.name,
          network: formatNetworkName(asset.network),
        })
      : formatAccountName(asset.id);
  }

  function formatPeriod({ from, to }: DateRange): string {
    return t('activity.period.range', {
      from: formatDate(from),
      to: formatDate(to),
    });
  }

  return { formatAccount, formatPeriod };
}
