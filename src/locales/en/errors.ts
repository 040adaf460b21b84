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
};
