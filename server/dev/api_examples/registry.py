"""A request that succeeds for each operation, for the API-wide tests and the benchmark."""

from collections.abc import Callable

from dev.api_examples import banking, batches, identity, wallets
from dev.api_examples.member import ApiMember
from dev.api_examples.operations import ExampleRequest

# An operation that needs nothing but a token has no entry.
PREPARERS: dict[str, Callable[[ApiMember], ExampleRequest]] = {
    "redeemInvitation": identity.prepare_redemption,
    "signUp": identity.prepare_sign_up,
    "signIn": identity.prepare_sign_in,
    "requestOtp": identity.prepare_otp_request,
    "verifyOtp": identity.prepare_otp_sign_in,
    "resetPassword": identity.prepare_password_reset,
    "changePassword": identity.prepare_password_change,
    "refreshSession": identity.prepare_refresh,
    "signOut": identity.prepare_sign_out,
    "verifyDevice": identity.prepare_device_verification,
    "revokeDevice": identity.prepare_device,
    "submitKyc": identity.prepare_kyc_submission,
    "updateProfile": identity.prepare_profile_update,
    "downloadAccountConfirmation": banking.prepare_account,
    "listTransactions": banking.prepare_account_activity,
    "getValueHistory": banking.prepare_value_history,
    "listSuppliers": banking.prepare_supplier_page,
    "createSupplier": banking.prepare_supplier_creation,
    "getSupplier": banking.prepare_supplier,
    "updateSupplier": banking.prepare_supplier_update,
    "deleteSupplier": banking.prepare_supplier,
    "listPaymentRoutes": banking.prepare_route_comparison,
    "createQuote": banking.prepare_quote_creation,
    "createPayment": banking.prepare_payment_creation,
    "getTransaction": banking.prepare_payment,
    "downloadPaymentProof": banking.prepare_payment,
    "createStatement": banking.prepare_statement_creation,
    "getStatement": banking.prepare_statement,
    "downloadStatement": banking.prepare_statement,
    "importSuppliers": batches.prepare_import,
    "importBatch": batches.prepare_import,
    "createBatch": batches.prepare_batch_creation,
    "getBatch": batches.prepare_batch,
    "deleteBatch": batches.prepare_batch,
    "updateBatchRow": batches.prepare_row_update,
    "deleteBatchRow": batches.prepare_row,
    "getBatchPreview": batches.prepare_row_preview,
    "confirmBatch": batches.prepare_row_confirmation,
    "getWallet": wallets.prepare_wallet,
    "createWalletChallenge": wallets.prepare_new_address,
    "watchWallet": wallets.prepare_new_address,
    "connectWallet": wallets.prepare_wallet_proof,
    "removeWallet": wallets.prepare_wallet_removal,
    "cancelTransaction": wallets.prepare_unsigned_send,
    "listTransactionSteps": wallets.prepare_unsigned_send,
    "createSigningPlan": wallets.prepare_signing_plan,
    "submitSignedTransaction": wallets.prepare_signature,
    "createReplacementPlan": wallets.prepare_signed_send,
    "listVaults": wallets.prepare_vault,
    "getVault": wallets.prepare_vault,
    "acknowledgeVaultRisks": wallets.prepare_vault,
}


def prepare_request(operation_id: str, member: ApiMember) -> ExampleRequest:
    """Create the records that the operation needs, and return a request for one call."""
    return PREPARERS.get(operation_id, ApiMember.build_request)(member)
