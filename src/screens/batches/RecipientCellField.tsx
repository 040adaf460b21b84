import { type Control, useController } from 'react-hook-form';

import { FieldLayout, Input, type InputProps } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import type { RecipientFields } from '../../store/api/generated';
import type { BatchRowFormValues } from './useBatchRowForm';

type RecipientColumn = keyof RecipientFields;

const INPUT_PROPS: Record<RecipientColumn, InputProps> = {
  name: { autoCapitalize: 'words' },
  country: { autoCapitalize: 'words' },
  city: { autoCapitalize: 'words' },
  currency: { autoCapitalize: 'characters' },
  iban: { autoCapitalize: 'characters', isMonospace: true },
  accountNumber: { autoCapitalize: 'characters', isMonospace: true },
  swift: { autoCapitalize: 'characters', isMonospace: true },
  address: { autoCapitalize: 'none', isMonospace: true, multiline: true },
  network: { autoCapitalize: 'none' },
};

export const RECIPIENT_COLUMNS = Object.keys(INPUT_PROPS) as RecipientColumn[];

interface RecipientCellFieldProps {
  control: Control<BatchRowFormValues>;
  name: RecipientColumn;
}

/** Has no rules: which cells a row needs depends on the saved suppliers, so the next preview checks them. */
export function RecipientCellField({ control, name }: RecipientCellFieldProps) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const label = t(`csvImport.columns.${name}`);

  return (
    <FieldLayout label={label} errorMessage={error?.message}>
      <Input
        {...INPUT_PROPS[name]}
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
      />
    </FieldLayout>
  );
}
