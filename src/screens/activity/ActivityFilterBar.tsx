import { PillRow } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useGetOverviewQuery,
  type Direction,
  type TransactionStatus,
} from '../../store/api/generated';
import type { TransactionFilters } from '../../store/api/transactionPages';
import { OptionFilter } from './OptionFilter';
import { PeriodFilter } from './PeriodFilter';

const DIRECTIONS: Direction[] = ['in', 'out', 'internal'];
const STATUSES: TransactionStatus[] = [
  'awaiting_signature',
  'completed',
  'failed',
  'returned',
  'cancelled',
];

interface ActivityFilterBarProps {
  filters: TransactionFilters;
  onChange: (changes: TransactionFilters) => void;
}

export function ActivityFilterBar({
  filters,
  onChange,
}: ActivityFilterBarProps) {
  const { t } = useTranslation();
  const { formatAssetLabel } = useFormatters();
  const { data: overview } = useGetOverviewQuery();
  const accounts = [
    ...(overview?.accounts ?? []),
    ...(overview?.wallet?.assets ?? []),
  ];
  const { from, to } = filters;

  return (
    <PillRow>
      <PeriodFilter
        range={from && to ? { from, to } : undefined}
        onChange={(range) => onChange({ from: range?.from, to: range?.to })}
      />
      <OptionFilter
        name="currency"
        options={accounts.map(({ asset }) => ({
          value: asset.id,
          label: formatAssetLabel(asset.id),
        }))}
        value={filters.currency}
        onChange={(currency) => onChange({ currency })}
      />
      <OptionFilter
        name="direction"
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`activity.direction.${value}`),
        }))}
        value={filters.direction}
        onChange={(direction) => onChange({ direction })}
      />
      <OptionFilter<TransactionStatus | 'pending'>
        name="status"
        options={[
          { value: 'pending', label: t('activity.status.pending') },
          ...STATUSES.map((value) => ({
            value,
            label: t(`common.transactionStatus.${value}`),
          })),
        ]}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
    </PillRow>
  );
}
