import { useState } from 'react';

import { ConfirmationSheet, MenuRow } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslation } from '../../hooks/useTranslation';
import { useDeleteSupplierMutation } from '../../store/api/generated';

interface DeleteSupplierRowProps {
  supplierId: string;
  name: string;
  /** Called before the request. */
  onConfirm: () => void;
  onDeleted: () => void;
}

export function DeleteSupplierRow({
  supplierId,
  name,
  onConfirm,
  onDeleted,
}: DeleteSupplierRowProps) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const [deleteSupplier] = useDeleteSupplierMutation();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmDeletion() {
    onConfirm();
    await deleteSupplier({ supplierId }).unwrap();
    setIsSheetOpen(false);
    snackbar.showMessage(t('suppliers.deletion.done', { name }));
    onDeleted();
  }

  return (
    <>
      <MenuRow
        isDestructive
        icon="trash-outline"
        title={t('suppliers.deletion.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetOpen}
        isDestructive
        title={t('suppliers.deletion.title', { name })}
        message={t('suppliers.deletion.message')}
        confirmLabel={t('common.delete')}
        isLoading={isRunning}
        errorMessage={errorMessage}
        onConfirm={() => runAction(confirmDeletion)}
        onCancel={() => setIsSheetOpen(false)}
      />
    </>
  );
}
