import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { MAX_REFERENCE_LENGTH } from '../../config/textLimits';
import { useTranslation } from '../../hooks/useTranslation';
import { TextField } from '../common';

interface ReferenceFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function ReferenceField<Values extends FieldValues>(
  props: ReferenceFieldProps<Values>,
) {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      label={t('pay.reference')}
      placeholder={t('pay.referencePlaceholder')}
      maxLength={MAX_REFERENCE_LENGTH}
      autoComplete="off"
      autoCorrect={false}
      isOptional
    />
  );
}
