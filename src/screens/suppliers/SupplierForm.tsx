import { useWatch } from 'react-hook-form';

import {
  Button,
  Card,
  CountryField,
  DiscardChangesGuard,
  Notice,
  Screen,
  SegmentedField,
  SelectField,
  TextField,
} from '../../components/common';
import { MAX_NAME_LENGTH } from '../../config/textLimits';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { AssetList, SupplierResponse } from '../../store/api/generated';
import { BankDetailsFields } from './BankDetailsFields';
import { DeleteSupplierRow } from './DeleteSupplierRow';
import { SimilarAddressSheet } from './SimilarAddressSheet';
import { useSupplierForm } from './useSupplierForm';
import { WalletDetailsFields } from './WalletDetailsFields';

interface SupplierFormProps {
  title: string;
  /** A saved supplier, or the initial values of a new one. */
  supplier: Partial<SupplierResponse>;
  assetList: AssetList;
  warning?: string;
  onSaved: (supplier: SupplierResponse) => void;
  onDeleted: () => void;
}

export function SupplierForm({
  title,
  supplier,
  assetList,
  warning,
  onSaved,
  onDeleted,
}: SupplierFormProps) {
  const { t } = useTranslation();
  const { formatCurrencyName } = useFormatters();
  const {
    form,
    submitError,
    similarAddress,
    dismissSimilarAddress,
    submitForm,
    submitSimilarAddress,
  } = useSupplierForm({ supplier, onSaved });
  const {
    control,
    formState: { isDirty, isSubmitting },
  } = form;
  const methods = useWatch({ control, name: 'methods' });

  const fiatCurrencies = assetList.items
    .filter(({ kind }) => kind === 'fiat')
    .map(({ id }) => id);
  const currencyOptions = [
    ...new Set(fiatCurrencies.concat(supplier.currency ?? [])),
  ].map((currency) => ({
    value: currency,
    label: formatCurrencyName(currency),
  }));
  const methodOptions = (['bank', 'crypto'] as const).map((value) => ({
    value,
    label: t(`suppliers.methods.${value}`),
  }));

  return (
    <Screen
      title={title}
      footer={
        <>
          <Notice tone="error" message={submitError} />
          <Button
            label={t('suppliers.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Notice tone="warning" message={warning} />
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('suppliers.fields.name')}
          hint={t('suppliers.fields.nameHint')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <CountryField
          control={control}
          name="country"
          label={t('suppliers.fields.country')}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('suppliers.fields.currency')}
          options={currencyOptions}
        />
        <SegmentedField
          control={control}
          name="methods"
          label={t('suppliers.fields.methods')}
          options={[
            ...methodOptions,
            { value: 'both', label: t('suppliers.methods.both') },
          ]}
        />
        {methods === 'both' && (
          <SegmentedField
            control={control}
            name="defaultMethod"
            label={t('suppliers.fields.method')}
            options={methodOptions}
          />
        )}
      </Card>
      {methods !== 'crypto' && <BankDetailsFields control={control} />}
      {methods !== 'bank' && (
        <WalletDetailsFields form={form} assetList={assetList} />
      )}
      {supplier.id ? (
        <DeleteSupplierRow
          supplierId={supplier.id}
          name={supplier.name ?? ''}
          onConfirm={() => form.reset()}
          onDeleted={onDeleted}
        />
      ) : null}
      {similarAddress && (
        <SimilarAddressSheet
          similarAddress={similarAddress}
          onConfirm={submitSimilarAddress}
          onCancel={dismissSimilarAddress}
        />
      )}
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
