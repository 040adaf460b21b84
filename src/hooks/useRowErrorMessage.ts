import { isTranslationKey } from '../services/i18n';
import type { RowError } from '../store/api/generated';
import { useErrorMessage } from './useErrorMessage';
import { useTranslation } from './useTranslation';

/** Converts the errors of an imported row to text for the user. */
export function useRowErrorMessage() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  function getRowErrorMessage({ field, code, details }: RowError): string {
    if (field === null) {
      return getErrorMessage({ status: null, code, message: code, details });
    }
    const key = `fieldErrors.${code}`;
    return t(isTranslationKey(key) ? key : 'fieldErrors.invalid');
  }

  /** Also names the field, for display outside a form. */
  function formatRowError(error: RowError): string {
    const labelKey = `csvImport.columns.${error.field}`;
    const message = getRowErrorMessage(error);
    return isTranslationKey(labelKey) ? `${t(labelKey)}: ${message}` : message;
  }

  return { getRowErrorMessage, formatRowError };
}
