import { useCallback } from 'react';

import { isApiError } from '../services/apiError';
import { isTranslationKey, type TranslationParams } from '../services/i18n';
import { isDecimalString } from '../utils/amounts';
import { useFormatters } from './useFormatters';
import { useTranslation } from './useTranslation';

const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T/;

/** Formats the timestamps in `details`, and its decimal strings as amounts of `details.currency`. */
function formatDetails(
  details: Record<string, unknown>,
  { formatAmount, formatDate }: ReturnType<typeof useFormatters>,
): TranslationParams {
  const { currency } = details;

  function formatValue(value: unknown): string | number {
    if (typeof value === 'number') {
      return value;
    }
    const text = String(value);
    if (typeof currency === 'string' && isDecimalString(text)) {
      return formatAmount(text, currency);
    }
    return TIMESTAMP_PATTERN.test(text) ? formatDate(text, 'dateTime') : text;
  }

  return Object.fromEntries(
    Object.entries(details).map(([name, value]) => [name, formatValue(value)]),
  );
}

/** Returns a function that converts any error to text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return useCallback(
    (error) => {
      if (!isApiError(error)) {
        return t('errors.unknown');
      }
      const key =
        error.code === 'limit_exceeded'
          ? `errors.limit_exceeded_${error.details.limitType}`
          : `errors.${error.code}`;
      return isTranslationKey(key)
        ? t(key, formatDetails(error.details, formatters))
        : t('errors.unknown');
    },
    [t, formatters],
  );
}
