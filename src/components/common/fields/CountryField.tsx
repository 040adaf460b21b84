import { useMemo } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { useTranslation } from '../../../hooks/useTranslation';
import { listCountries } from '../../../services/countries';
import { SelectField } from './SelectField';
import type { FormFieldProps } from './useFormField';

/** The form value is an ISO 3166-1 alpha-2 code. */
export function CountryField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(props: FormFieldProps<Values, Name>) {
  const { language } = useTranslation();
  const options = useMemo(
    () =>
      listCountries(language).map(({ code, name }) => ({
        value: code,
        label: name,
      })),
    [language],
  );

  return <SelectField {...props} options={options} />;
}
