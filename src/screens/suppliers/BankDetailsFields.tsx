import { type Control, useWatch } from 'react-hook-form';

import { Card, SegmentedField, TextField } from '../../components/common';
import { MAX_CITY_LENGTH, MAX_NAME_LENGTH } from '../../config/textLimits';
import { useTranslation } from '../../hooks/useTranslation';
import { isValidBic, isValidIban } from '../../utils/bankIdentifiers';
import type { SupplierFormValues } from './supplierFormValues';

const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  isMonospace: true,
} as const;

interface BankDetailsFieldsProps {
  control: Control<SupplierFormValues>;
}

export function BankDetailsFields({ control }: BankDetailsFieldsProps) {
  const { t } = useTranslation();
  const hasIban = useWatch({ control, name: 'accountType' }) === 'iban';
  // With an IBAN, the server decides whether a local rail reaches it or SWIFT is needed.
  const swiftFieldProps = {
    isOptional: hasIban,
    hint: hasIban ? t('suppliers.fields.swiftHint') : undefined,
  };

  return (
    <Card>
      <SegmentedField
        control={control}
        name="accountType"
        label={t('suppliers.fields.accountType')}
        options={[
          { value: 'iban', label: t('suppliers.accountTypes.iban') },
          {
            value: 'accountNumber',
            label: t('suppliers.accountTypes.accountNumber'),
          },
        ]}
      />
      {hasIban ? (
        <TextField
          key="iban"
          control={control}
          name="iban"
          label={t('suppliers.fields.iban')}
          rules={{
            validate: (iban) =>
              isValidIban(iban) || t('fieldErrors.iban_invalid'),
          }}
          {...IDENTIFIER_INPUT_PROPS}
        />
      ) : (
        <TextField
          key="accountNumber"
          control={control}
          name="accountNumber"
          label={t('suppliers.fields.accountNumber')}
          {...IDENTIFIER_INPUT_PROPS}
        />
      )}
      <TextField
        control={control}
        name="swift"
        label={t('suppliers.fields.swift')}
        rules={{
          validate: (bic) =>
            bic.trim() === '' ||
            isValidBic(bic) ||
            t('fieldErrors.bic_invalid'),
        }}
        {...swiftFieldProps}
        {...IDENTIFIER_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="city"
        label={t('suppliers.fields.city')}
        maxLength={MAX_CITY_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        {...swiftFieldProps}
      />
      <TextField
        control={control}
        name="addressLine"
        label={t('suppliers.fields.addressLine')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        isOptional
      />
    </Card>
  );
}
