import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SwitchRow } from '../SwitchRow';

interface SwitchFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  hint?: string;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: SwitchFieldProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
