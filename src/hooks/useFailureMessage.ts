import { isTranslationKey } from '../services/i18n';
import { useTranslation } from './useTranslation';

/** Returns a function that converts a transaction's `failureReason` to text for the user. */
export function useFailureMessage(): (failureReason: string | null) => string {
  const { t } = useTranslation();

  return (failureReason) => {
    // A partner can pass on a bank's free text in place of a code.
    if (failureReason?.includes(' ')) {
      return failureReason;
    }
    const key = `transactions.failureReasons.${failureReason}`;
    return t(
      isTranslationKey(key) ? key : 'transactions.failureReasons.unknown',
    );
  };
}
