import { subYears } from 'date-fns/subYears';
import type { UseFormReturn } from 'react-hook-form';

import { CountryField, DateField, TextField } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import { toIsoDate } from '../../utils/dates';
import { IdPhotoField } from './IdPhotoField';
import type {
  VerificationStep,
  VerificationValues,
} from './useVerificationForm';

const MAX_TEXT_LENGTH = 70;
const MIN_AGE = 18;
const MIN_DATE_OF_BIRTH = new Date(1900, 0, 1);
const INITIAL_DATE_OF_BIRTH = new Date(1990, 0, 1);

interface VerificationFieldsProps {
  step: Exclude<VerificationStep, 'email'>;
  form: UseFormReturn<VerificationValues>;
  onSubmit(): void;
}

export function VerificationFields({
  step,
  form,
  onSubmit,
}: VerificationFieldsProps) {
  const { t } = useTranslation();

  function getFieldProps<
    Name extends Exclude<keyof VerificationValues, 'photo'>,
  >(name: Name) {
    return {
      control: form.control,
      name,
      label: t(`verification.fields.${name}`),
    };
  }
  const textProps = {
    maxLength: MAX_TEXT_LENGTH,
    autoCapitalize: 'words',
    autoCorrect: false,
  } as const;

  switch (step) {
    case 'person':
      return (
        <>
          <TextField
            {...getFieldProps('legalName')}
            {...textProps}
            autoComplete="name"
          />
          <DateField
            {...getFieldProps('dateOfBirth')}
            minimumDate={MIN_DATE_OF_BIRTH}
            maximumDate={new Date()}
            initialDate={INITIAL_DATE_OF_BIRTH}
            rules={{
              validate: (date) =>
                date <= toIsoDate(subYears(new Date(), MIN_AGE)) ||
                t('fieldErrors.too_young'),
            }}
          />
        </>
      );
    case 'company':
      return (
        <>
          <TextField
            {...getFieldProps('companyName')}
            {...textProps}
            autoComplete="organization"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('registrationNumber')}
          />
          <TextField
            {...getFieldProps('registrationNumber')}
            {...textProps}
            autoCapitalize="characters"
            autoComplete="off"
            onSubmitEditing={onSubmit}
          />
        </>
      );
    case 'homeAddress':
    case 'companyAddress':
      return (
        <>
          <CountryField {...getFieldProps('country')} />
          <TextField
            {...getFieldProps('city')}
            {...textProps}
            autoComplete="postal-address-locality"
            textContentType="addressCity"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('addressLine')}
          />
          <TextField
            {...getFieldProps('addressLine')}
            {...textProps}
            autoComplete="street-address"
            onSubmitEditing={onSubmit}
          />
        </>
      );
    case 'photo':
      return <IdPhotoField control={form.control} />;
  }
}
