import type { FieldPath, FieldValues } from 'react-hook-form';

import { useTranslation } from '../../../hooks/useTranslation';
import { Input, type InputProps } from '../Input';
import { FieldLayout } from './FieldLayout';
import { useFormField, type FormFieldProps } from './useFormField';

export interface TextFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>
  extends
    FormFieldProps<Values, Name>,
    Omit<
      InputProps,
      'ref' | 'value' | 'onChangeText' | 'onBlur' | 'isInvalid'
    > {
  /** Longer text gets a field error. The native prop would silently truncate a paste. */
  maxLength?: number;
}

export function TextField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  label,
  hint,
  isOptional,
  isDisabled,
  rules,
  maxLength = Infinity,
  ...inputProps
}: TextFieldProps<Values, Name>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    layoutProps,
  } = useFormField(
    { control, name, label, hint, isOptional, rules },
    {
      validateFormat: (text) =>
        text.trim().length > maxLength
          ? t('fieldErrors.max_length', { count: maxLength })
          : undefined,
    },
  );

  return (
    <FieldLayout {...layoutProps}>
      <Input
        aria-label={label}
        editable={!isDisabled}
        {...inputProps}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(layoutProps.errorMessage)}
      />
    </FieldLayout>
  );
}
