import {
  get,
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { getFieldErrorCodes } from '../services/apiError';
import { isTranslationKey } from '../services/i18n';
import { useErrorMessage } from './useErrorMessage';
import { useTranslation } from './useTranslation';

/**
 * Shows a failed request on `form`: field errors beside their fields, and a summary in
 * `submitError`, which the next submit clears. `fieldAliases` maps API field names to form ones.
 */
export function useSubmitError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldAliases: Partial<Record<string, FieldPath<Values>>> = {},
) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { errors } = useFormState({ control: form.control });

  function setSubmitError(error: unknown) {
    const fieldErrors = Object.entries(getFieldErrorCodes(error))
      .map(([apiName, code]) => ({
        name: fieldAliases[apiName] ?? (apiName as FieldPath<Values>),
        key: `fieldErrors.${code}`,
      }))
      .filter(({ name }) => get(form.getValues(), name) !== undefined);

    fieldErrors.forEach(({ name, key }, index) => {
      const message = t(isTranslationKey(key) ? key : 'fieldErrors.invalid');
      form.setError(
        name,
        { type: 'server', message },
        { shouldFocus: index === 0 },
      );
    });
    form.setError('root', { type: 'server', message: getErrorMessage(error) });
  }

  return { submitError: errors.root?.message, setSubmitError };
}
