import { useState } from 'react';

import { ConfirmationSheet, IconButton } from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import {
  useDeleteBatchMutation,
  useGetBatchQuery,
} from '../../store/api/generated';

interface DeleteBatchButtonProps {
  batchId: string;
}

/** Renders nothing once a row of the batch is paid. */
export function DeleteBatchButton({ batchId }: DeleteBatchButtonProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: batch } = useGetBatchQuery({ batchId });
  const [deleteBatch] = useDeleteBatchMutation();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmDeletion() {
    await deleteBatch({ batchId }).unwrap();
    setIsSheetOpen(false);
    navigation.popTo('Batches');
  }

  if (!batch?.items.every(({ isPayable }) => isPayable)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('batches.deletion.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetOpen}
        isDestructive
        title={t('batches.deletion.title')}
        message={t('batches.deletion.message')}
        confirmLabel={t('common.delete')}
        isLoading={isRunning}
        errorMessage={errorMessage}
        onConfirm={() => runAction(confirmDeletion)}
        onCancel={() => setIsSheetOpen(false)}
      />
    </>
  );
}
