import { Button, ButtonRow, Screen } from '../../components/common';
import { SearchableSupplierList } from '../../components/suppliers/SearchableSupplierList';
import { SupplierRow } from '../../components/suppliers/SupplierRow';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';

export function SuppliersScreen({ navigation }: RootScreenProps<'Suppliers'>) {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('suppliers.title')}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('suppliers.import')}
            onPress={() => navigation.navigate('SupplierImport')}
          />
          <Button
            label={t('suppliers.add')}
            onPress={() => navigation.navigate('SupplierForm')}
          />
        </ButtonRow>
      }
    >
      <SearchableSupplierList
        hasAddButton={false}
        renderSupplier={(supplier) => (
          <SupplierRow
            supplier={supplier}
            onPress={() =>
              navigation.navigate('SupplierForm', { supplierId: supplier.id })
            }
          />
        )}
      />
    </Screen>
  );
}
