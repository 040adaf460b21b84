from portolan.core.errors import ApiError


class VerificationRequiredError(ApiError):
    status_code = 403
    code = "verification_required"


class CapabilityMissingError(ApiError):
    status_code = 403
    code = "capability_missing"


class AssetDisabledError(ApiError):
    status_code = 403
    code = "asset_disabled"


class SecurityHoldError(ApiError):
    status_code = 403
    code = "security_hold"


class AccountMissingError(ApiError):
    code = "account_missing"


class AccountFrozenError(ApiError):
    code = "account_frozen"


class InsufficientFundsError(ApiError):
    code = "insufficient_funds"


class InsufficientGasError(ApiError):
    code = "insufficient_gas"


class AmountTooSmallError(ApiError):
    code = "amount_too_small"


class QuoteExpiredError(ApiError):
    status_code = 409
    code = "quote_expired"


class QuoteUsedError(ApiError):
    status_code = 409
    code = "quote_used"


class SupplierChangedError(ApiError):
    status_code = 409
    code = "supplier_changed"
