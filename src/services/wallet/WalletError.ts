import type { ApiError } from '../apiError';

type WalletErrorCode =
  | 'wallet_key_unavailable'
  | 'wallet_storage_failed'
  | 'wallet_phrase_mismatch'
  | 'wallet_review_mismatch'
  | 'wallet_domain_mismatch';

/** Has the shape of an API error, so that `useErrorMessage` translates its code. */
export class WalletError extends Error implements ApiError {
  readonly status = null;
  readonly details = {};
  readonly code: WalletErrorCode;

  constructor(code: WalletErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
