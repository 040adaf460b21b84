import { EmptyState, Screen } from '../../components/common';
import { FormPlaceholder } from '../../components/payments/FormPlaceholder';
import { SupplierRow } from '../../components/suppliers/SupplierRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';
import {
  useGetSupplierQuery,
  useListAssetsQuery,
} from '../../store/api/generated';
import { PaymentForm } from './PaymentForm';

export function PaymentFormScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentForm'>) {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const { supplierId, ...defaults } = route.params;
  const assetsQuery = useListAssetsQuery();
  const supplierQuery = useGetSupplierQuery({ supplierId });
  const supplier = supplierQuery.currentData;
  const title = t('pay.formTitle');
  const editSupplier = () =>
    navigation.navigate('SupplierForm', { supplierId });

  if (hasErrorCode(supplierQuery.error, 'not_found')) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="person-remove-outline"
          title={t('pay.supplierDeleted')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!supplier || !assetsQuery.data) {
    return (
      <FormPlaceholder title={title} queries={[supplierQuery, assetsQuery]} />
    );
  }
  if (supplier.paymentOptions.length === 0) {
    return (
      <Screen title={title}>
        <SupplierRow supplier={supplier} onPress={editSupplier} />
        <EmptyState
          icon="trail-sign-outline"
          title={t('pay.routes.noneTitle')}
          hint={t('pay.routes.noneHint', {
            currency: supplier.currency,
            country: formatCountryName(supplier.country),
          })}
          action={{ label: t('suppliers.edit'), onPress: editSupplier }}
        />
      </Screen>
    );
  }
  return (
    <PaymentForm
      supplier={supplier}
      assets={assetsQuery.data.items}
      defaults={defaults}
      onEditSupplier={editSupplier}
    />
  );
}
