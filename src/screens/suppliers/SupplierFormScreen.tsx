import { skipToken } from '@reduxjs/toolkit/query';

import { FormPlaceholder } from '../../components/payments/FormPlaceholder';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import {
  type SupplierResponse,
  useGetSupplierQuery,
  useListAssetsQuery,
} from '../../store/api/generated';
import { SupplierForm } from './SupplierForm';

export function SupplierFormScreen({
  navigation,
  route,
}: RootScreenProps<'SupplierForm'>) {
  const { t } = useTranslation();
  const { supplierId, defaults = {}, payment } = route.params ?? {};
  const assetsQuery = useListAssetsQuery();
  const supplierQuery = useGetSupplierQuery(
    supplierId ? { supplierId } : skipToken,
  );
  const supplier = supplierId ? supplierQuery.data : defaults;
  const title = t(supplierId ? 'suppliers.edit' : 'suppliers.addTitle');

  if (!supplier || !assetsQuery.data) {
    return (
      <FormPlaceholder title={title} queries={[supplierQuery, assetsQuery]} />
    );
  }

  function closeForm({ id }: SupplierResponse) {
    if (payment) {
      navigation.replace('PaymentForm', { supplierId: id, ...payment });
    } else {
      navigation.goBack();
    }
  }

  return (
    <SupplierForm
      title={title}
      supplier={supplier}
      assetList={assetsQuery.data}
      warning={payment && t('suppliers.scannedHint')}
      onSaved={closeForm}
      onDeleted={navigation.goBack}
    />
  );
}
