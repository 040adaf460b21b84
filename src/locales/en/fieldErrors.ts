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
  invalid_iban: 'This IBAN isn’t valid. Check it for typos.',
  invalid_bic: 'Enter a valid SWIFT/BIC code of 8 or 11 characters.',
};
