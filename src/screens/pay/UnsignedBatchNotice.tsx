import { Notice } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useListBatchesQuery } from '../../store/api/generated';

const RECENT_BATCH_COUNT = 3;

/** Leads back to a batch whose signing was interrupted. */
export function UnsignedBatchNotice() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data } = useListBatchesQuery({ limit: RECENT_BATCH_COUNT });
  const batch = data?.items.find(({ unsignedCount }) => unsignedCount > 0);

  if (!batch) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('batches.interrupted.title')}
      message={t('batches.interrupted.message', { count: batch.unsignedCount })}
      action={{
        label: t('batches.interrupted.action'),
        onPress: () =>
          navigation.navigate('BatchProgress', { batchId: batch.id }),
      }}
    />
  );
}
