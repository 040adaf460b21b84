import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import type { SelectOption } from '../OptionRow';
import { OptionSheet } from '../OptionSheet';
import { PickerButton } from './PickerButton';
import { useFormField, type FormFieldProps } from './useFormField';

interface SelectFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FormFieldProps<Values, Name> {
  options: SelectOption[];
  placeholder?: string;
}

export function SelectField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ options, placeholder, ...fieldProps }: SelectFieldProps<Values, Name>) {
  const { field, layoutProps } = useFormField(fieldProps, {
    requiredMessageKey: 'fieldErrors.selection_required',
  });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <>
      <PickerButton
        {...layoutProps}
        valueLabel={selectedOption?.label}
        description={selectedOption?.description}
        placeholder={placeholder}
        isDisabled={fieldProps.isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={selectedOption?.value}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
