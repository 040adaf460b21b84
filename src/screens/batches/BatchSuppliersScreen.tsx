import { useState } from 'react';

import { Button, Screen } from '../../components/common';
import { SearchableSupplierList } from '../../components/suppliers/SearchableSupplierList';
import { SupplierRow } from '../../components/suppliers/SupplierRow';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import type { SupplierResponse } from '../../store/api/generated';

export function BatchSuppliersScreen({
  navigation,
}: RootScreenProps<'BatchSuppliers'>) {
  const { t } = useTranslation();
  const [suppliers, setSuppliers] = useState<SupplierResponse[]>([]);

  function renderSupplier(supplier: SupplierResponse) {
    const otherSuppliers = suppliers.filter(({ id }) => id !== supplier.id);
    const isChecked = otherSuppliers.length < suppliers.length;
    return (
      <SupplierRow
        supplier={supplier}
        isChecked={isChecked}
        onPress={() =>
          setSuppliers(isChecked ? otherSuppliers : [...suppliers, supplier])
        }
      />
    );
  }

  return (
    <Screen
      title={t('batches.chooseSuppliers')}
      isScrollable={false}
      footer={
        <Button
          label={t('batches.continue', { count: suppliers.length })}
          disabledReason={
            suppliers.length === 0 ? t('batches.selectionRequired') : null
          }
          onPress={() => navigation.navigate('BatchAmounts', { suppliers })}
        />
      }
    >
      <SearchableSupplierList renderSupplier={renderSupplier} />
    </Screen>
  );
}
