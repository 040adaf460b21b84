/** Keyed by the codes in a `validation_failed` error's `details.fields`, and by the app's own. */
export const fieldErrors = {
  invalid: 'Check this entry.',
  required: 'Fill in this field.',
  selection_required: 'Choose an option.',
  consent_required: 'Tick this box to continue.',
  too_short: 'This is too short.',
  too_small: 'Enter an amount above zero.',
  too_long: 'This is too long.',
  max_length: 'Use at most {{count}} characters.',
  invalid_amount: 'Enter the amount as a number.',
  ambiguous_amount:
    'This can be read in two ways. Leave out the thousands separator, and use “{{decimalSeparator}}” for decimals.',
  amount_not_positive: 'Enter an amount above zero.',
  amount_too_large: 'This amount is too large.',
  too_many_decimals: 'This amount has too many decimal places.',
  max_decimals: {
    zero: 'Enter a whole amount, without decimals.',
    one: 'Use at most 1 decimal place.',
    other: 'Use at most {{count}} decimal places.',
  },
  iban_invalid: 'This IBAN isn’t valid. Check it for typos.',
  bic_invalid: 'Enter a valid SWIFT/BIC code of 8 or 11 characters.',
  email_invalid: 'Enter a valid email address.',
  email_taken: 'This email already has an account. Sign in instead.',
  password_incorrect: 'This isn’t your current password.',
  date_range_invalid: 'Choose a period that has already started.',
  format_unsupported: 'Choose another format for this account.',
  date_invalid: 'Check this date.',
  too_young: 'You must be at least 18 years old.',
  photo_invalid: 'We can’t read this photo. Take or choose another one.',
  photo_too_large: 'This photo is too large. Take or choose another one.',
  account_number_invalid: 'Enter 4 to 34 letters or digits.',
  conflicts_with_iban: 'Give an IBAN or an account number, not both.',
  country_invalid:
    'We don’t recognize this country. Use its two-letter code, such as DE.',
  currency_invalid: 'Choose a currency from the list.',
  time_zone_invalid:
    'We don’t recognize your phone’s time zone. Check its date and time settings.',
  currency_unsupported: 'This currency isn’t supported. Choose another one.',
  stablecoin_mismatch:
    'There’s no matching stablecoin for this currency. Choose another currency.',
  stablecoin_not_on_network:
    'This stablecoin isn’t available on that network. Choose another network.',
  amount_ambiguous:
    'This can be read in two ways. Write it with two decimals, such as 1234.00.',
  amount_negative: 'A payment can’t be negative. Enter an amount above zero.',
  amount_invalid: 'Enter the amount as a number.',
  amount_currency_mismatch:
    'The amount’s symbol doesn’t match the currency. Correct one of them.',
  scientific_notation:
    'Your spreadsheet shortened this number, so digits are lost. Enter it in full.',
  extra_cells:
    'This row has more cells than the header. Check for a stray comma.',
  address_invalid: 'Enter a wallet address: 0x followed by 40 characters.',
  address_checksum:
    'This address has a typo. Copy it again from the recipient.',
  network_unsupported:
    'This address is for a network that Portolan doesn’t support. Ask for one on a supported network.',
  address_is_contract:
    'This is a token’s contract, not a wallet. Anything sent to it would be lost.',
  address_is_own: 'This is your own wallet address.',
  payment_uri_invalid:
    'We can’t read this payment request. Ask for the plain address.',
  payment_uri_token_unsupported:
    'This request is for a token that Portolan doesn’t support. Ask to pay in another one.',
  differs_from_saved:
    'This differs from your saved supplier. If their details really changed, edit the supplier first.',
  supplier_unknown:
    'No saved supplier has this name. Correct it, or add their bank details or wallet address.',
  supplier_ambiguous:
    'Several saved suppliers have this name. Add the account or address to pay.',
  similar_address:
    'This looks like a saved supplier’s address, but it’s a different one. Check it with them.',
};
