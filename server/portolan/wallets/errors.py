from portolan.core.errors import ApiError


class WalletMissingError(ApiError):
    code = "wallet_missing"


class WalletWatchOnlyError(ApiError):
    status_code = 403
    code = "wallet_watch_only"


class WalletExistsError(ApiError):
    status_code = 409
    code = "wallet_exists"


class WalletBusyError(ApiError):
    status_code = 409
    code = "wallet_busy"


class InvalidProofError(ApiError):
    code = "wallet_proof_invalid"


class SignatureMismatchError(ApiError):
    code = "signature_mismatch"


class HashUsedError(ApiError):
    status_code = 409
    code = "tx_hash_used"


class NonceConflictError(ApiError):
    status_code = 409
    code = "nonce_conflict"


class ReplacementUnderpricedError(ApiError):
    status_code = 409
    code = "replacement_underpriced"


class NotReplaceableError(ApiError):
    status_code = 409
    code = "not_replaceable"


class OrderPendingError(ApiError):
    status_code = 409
    code = "order_pending"


class FundingExpiredError(ApiError):
    status_code = 409
    code = "funding_expired"
