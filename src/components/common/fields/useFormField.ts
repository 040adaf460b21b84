import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { useTranslation } from '../../../hooks/useTranslation';
import type { TranslationKey } from '../../../services/i18n';

/** The props that every form field accepts. */
export interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> {
  control: Control<Values>;
  name: Name;
  label: string;
  hint?: string;
  /** Fields are required by default. */
  isOptional?: boolean;
  isDisabled?: boolean;
  /** Further react-hook-form rules, with translated messages. */
  rules?: UseControllerProps<Values, Name>['rules'];
}

interface FormFieldOptions {
  requiredMessageKey?: TranslationKey;
  /** Runs before every other validator and returns an error message. */
  validateFormat?: (value: string) => string | undefined;
}

function isBlank(value: unknown): boolean {
  return typeof value === 'string' ? value.trim() === '' : !value;
}

export function useFormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  {
    control,
    name,
    label,
    hint,
    isOptional = false,
    rules,
  }: FormFieldProps<Values, Name>,
  {
    requiredMessageKey = 'fieldErrors.required',
    validateFormat,
  }: FormFieldOptions = {},
) {
  const { t } = useTranslation();
  const customValidators =
    typeof rules?.validate === 'function'
      ? { custom: rules.validate }
      : rules?.validate;

  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      ...rules,
      validate: {
        format: (value) => validateFormat?.(value ?? ''),
        presence: (value) =>
          isOptional || !isBlank(value) || t(requiredMessageKey),
        ...customValidators,
      },
    },
  });

  return {
    field,
    layoutProps: {
      label,
      hint,
      isOptional,
      errorMessage: fieldState.error?.message,
    },
  };
}
