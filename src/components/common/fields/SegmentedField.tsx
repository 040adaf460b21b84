import type { FieldPath, FieldValues } from 'react-hook-form';

import { SegmentedControl, type Segment } from '../SegmentedControl';
import { FieldLayout } from './FieldLayout';
import { useFormField, type FormFieldProps } from './useFormField';

interface SegmentedFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FormFieldProps<Values, Name> {
  options: Segment[];
}

export function SegmentedField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ options, ...fieldProps }: SegmentedFieldProps<Values, Name>) {
  const { field, layoutProps } = useFormField(fieldProps, {
    requiredMessageKey: 'fieldErrors.selection_required',
  });

  return (
    <FieldLayout {...layoutProps}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isDisabled={fieldProps.isDisabled}
      />
    </FieldLayout>
  );
}
