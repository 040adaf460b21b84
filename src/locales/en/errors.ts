/** Keyed by the API's error `code`. Placeholders are filled from the error's `details`. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network_error:
    'We can’t reach Portolan. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  server_error:
    'Portolan is having trouble right now. Please try again shortly.',
  not_found: 'We couldn’t find this. It may have been removed.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  validation_failed: 'Some details need correcting. Check them and try again.',
  invitation_invalid: 'Invitation not valid',
  invalid_credentials: 'The email or password isn’t right.',
  token_invalid: 'This device was signed out. Sign in again.',
  user_suspended:
    'Sign-in is suspended for this account. Contact the team that invited you.',
  device_not_verified: 'Confirm this device with an emailed code to continue.',
  kyc_already_submitted: 'We already have your details.',
  request_entity_too_large: 'This file is too large. Choose a smaller one.',
  verification_required: 'You can do this once your identity is verified.',
  capability_missing:
    'This isn’t enabled for your account. Choose another way, or ask the team that invited you.',
  asset_disabled:
    'This asset isn’t available in your country. Choose another one.',
  security_hold:
    'For your security, you can pay new or edited recipients from {{endsAt}}.',
  account_missing:
    'You don’t have an open account for this currency. Choose another one.',
  account_frozen:
    'This account is frozen, so money can’t leave it. Contact the team that invited you.',
  insufficient_funds:
    'You need {{missingAmount}} more to cover this, fees included.',
  amount_too_small:
    'This amount is too small to send after fees. Enter a larger one.',
  limit_exceeded_per_transaction:
    'This is over your limit of {{limit}} per payment.',
  limit_exceeded_daily:
    'This is over your daily limit of {{limit}}. You can still send {{remaining}} today.',
  quote_expired:
    'The quote expired, and no money moved. Get a new quote to try again.',
  quote_used: 'You already confirmed this quote. Find it in Activity.',
  supplier_changed:
    'This supplier’s details have just changed. Go back and check them.',
  price_unavailable:
    'We don’t have a current rate for this. Please try again shortly.',
  partner_unavailable:
    'Our payment partner isn’t responding. Please try again shortly.',
  partner_rejected:
    'Our payment partner can’t make this transfer. Check the details, or choose another way.',
  status_conflict: 'This has changed in the meantime. Check its status.',
  csv_too_large:
    'This file is larger than {{maxMegabytes}} MB. Split it into smaller files.',
  csv_not_utf8:
    'We can’t read this file. In your spreadsheet, save it as “CSV UTF-8”.',
  csv_malformed:
    'Row {{rowNumber}} has a quotation mark in the wrong place. Fix it and save the file again.',
  csv_columns_missing:
    'The file needs these columns: {{columns}}. The template shows the layout.',
  csv_column_duplicate:
    'The file has more than one “{{column}}” column. Keep only one.',
  csv_empty: 'This file has no rows below its header. Add at least one.',
  csv_too_many_rows:
    'This file has more than {{maxRowCount}} rows. Split it into smaller files.',
  wallet_key_unavailable:
    'This phone can’t read your wallet’s key. Restore the wallet with your recovery phrase.',
  wallet_storage_failed:
    'This phone couldn’t store the wallet securely. Please try again.',
  wallet_phrase_mismatch:
    'This recovery phrase belongs to another wallet. To switch wallets, remove the current one first.',
  wallet_review_mismatch:
    'This transfer differs from what you reviewed, so your wallet didn’t sign it. Cancel it and start again.',
  wallet_domain_mismatch:
    'Your wallet couldn’t confirm that this request is from Portolan, so it didn’t connect.',
  order_pending:
    'Our partner hasn’t accepted this conversion yet. Try signing again in a moment.',
  batch_changed: 'This batch has changed. Check it again before you confirm.',
  max_debit_exceeded:
    'Prices moved: the total is now {{total}}, above the {{maxDebit}} that you confirmed. Check the new totals.',
  batch_row_paid: 'This has already been paid, so it can’t be changed.',
  wallet_missing: 'Create or connect a wallet first.',
  wallet_watch_only:
    'This phone can’t sign for your wallet yet. Open Wallet to restore it.',
  wallet_exists:
    'You already have another wallet. Remove it before you add this one.',
  wallet_busy:
    'This wallet has transfers in progress. Remove it once they have finished.',
  wallet_proof_invalid:
    'We couldn’t confirm that this wallet is yours. Please try again.',
  chain_unavailable:
    'We can’t reach this blockchain network right now. Please try again shortly.',
  simulation_failed:
    'The network would reject this transaction. Check the recipient and the amount.',
  signature_mismatch:
    'This signature wasn’t accepted, and nothing was sent with it. Please sign again.',
  tx_hash_used:
    'This signature wasn’t accepted, and nothing was sent with it. Please sign again.',
  nonce_conflict:
    'Another transaction from this wallet went first. Please sign again.',
  replacement_underpriced:
    'Network fees changed. Close this and choose Speed up again.',
  not_replaceable: 'This transaction no longer needs speeding up.',
  funding_expired:
    'The time to sign ran out, so nothing was sent. Start again for a new rate.',
  risk_not_acknowledged: 'Accept this vault’s risks before your first deposit.',
  vault_liquidity:
    'This vault can’t pay out that much right now. Withdraw less, or try again later.',
  vault_deposit_refused:
    'This vault can’t take that deposit right now. Try a smaller amount, or try again later.',
  too_many_statements:
    'Your other statements are still being prepared. Try again in a moment.',
  statement_not_ready: 'This statement isn’t ready yet. Try again in a moment.',
  proof_unavailable:
    'A proof of payment is available only for a payment that is on its way or has arrived.',
  confirmation_unavailable:
    'A confirmation letter is available only for an active account.',
  insufficient_gas:
    'You need {{missingAmount}} more on this network to cover the network fee.',
};
