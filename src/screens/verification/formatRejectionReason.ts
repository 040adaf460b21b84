import { isTranslationKey, type Translate } from '../../services/i18n';

const CODE_PATTERN = /^\w+$/;

/** reason is either the partner's code or a sentence that operations staff wrote. */
export function formatRejectionReason(
  reason: string | null,
  t: Translate,
): string {
  if (reason && !CODE_PATTERN.test(reason)) {
    return reason;
  }
  const key = `verification.reasons.${reason}`;
  return t(isTranslationKey(key) ? key : 'verification.reasons.unknown');
}
