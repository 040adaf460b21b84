import { Badge, IconBadge, ListRow } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { BatchSummary } from '../../store/api/generated';
import { joinDetails } from '../../utils/text';

const STATUS_TONES = {
  draft: 'textSecondary',
  unsigned: 'warning',
  unpaid: 'error',
  pending: 'warning',
  returned: 'error',
  completed: 'success',
} as const;

interface BatchSummaryRowProps {
  batch: BatchSummary;
}

function getBatchStatus(batch: BatchSummary): keyof typeof STATUS_TONES {
  if (batch.unsignedCount > 0) {
    return 'unsigned';
  }
  if (batch.payableCount > 0) {
    return batch.payableCount === batch.rowCount ? 'draft' : 'unpaid';
  }
  if (batch.pendingCount > 0) {
    return 'pending';
  }
  if (batch.rowCount === 0) {
    return 'draft';
  }
  return batch.completedCount === batch.rowCount ? 'completed' : 'returned';
}

export function BatchSummaryRow({ batch }: BatchSummaryRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const status = getBatchStatus(batch);

  return (
    <ListRow
      title={t('batches.paymentCount', { count: batch.rowCount })}
      subtitle={joinDetails(
        formatDate(batch.createdAt, 'dayMonth'),
        batch.fileName,
      )}
      maxLines={1}
      leading={<IconBadge icon="layers-outline" />}
      trailing={
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`batches.status.${status}`, { count: batch.payableCount })}
        />
      }
      onPress={() =>
        navigation.navigate(
          status === 'draft' ? 'BatchReview' : 'BatchProgress',
          { batchId: batch.id },
        )
      }
    />
  );
}
