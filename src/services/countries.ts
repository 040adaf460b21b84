import { getName, getNames, registerLocale } from 'i18n-iso-countries';
import germanNames from 'i18n-iso-countries/langs/de.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';

import type { Language } from './i18n';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(germanNames);
registerLocale(spanishNames);

export function getCountryName(
  countryCode: string,
  language: Language,
): string {
  return getName(countryCode, language) ?? countryCode;
}

/** Returns every ISO 3166-1 country, sorted by its name in `language`. */
export function listCountries(language: Language) {
  const collator = new Intl.Collator(language);
  return Object.entries(getNames(language))
    .map(([code, name]) => ({ code, name }))
    .sort((left, right) => collator.compare(left.name, right.name));
}
