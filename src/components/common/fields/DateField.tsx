import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { useServices } from '../../../context/ServicesContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { parseDate, toIsoDate } from '../../../utils/dates';
import { PickerButton } from './PickerButton';
import { useFormField, type FormFieldProps } from './useFormField';

interface DateFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FormFieldProps<Values, Name> {
  minimumDate?: Date;
  maximumDate?: Date;
  /** The date that the picker shows while the field is empty. */
  initialDate?: Date;
}

/** The form value is `YYYY-MM-DD`. */
export function DateField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  minimumDate,
  maximumDate,
  initialDate = maximumDate ?? new Date(),
  ...fieldProps
}: DateFieldProps<Values, Name>) {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const { field, layoutProps } = useFormField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);
  const selectedDate = field.value ? parseDate(field.value) : undefined;

  function selectDate(date: Date) {
    setIsOpen(false);
    field.onChange(toIsoDate(date));
  }

  return (
    <>
      <PickerButton
        {...layoutProps}
        valueLabel={selectedDate && formatDate(selectedDate)}
        icon="calendar-outline"
        isDisabled={fieldProps.isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={selectedDate ?? initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
