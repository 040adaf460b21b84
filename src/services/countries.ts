import { getName, getNames, registerLocale } from 'i18n-iso-countries';
import germanNames from 'i18n-iso-countries/langs/de.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';

import type { Language } from './i18n';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(germanNames);
registerLocale(spanishNames);

/** For these countries, the library's first name is a long formal one. */
const ALIASED_COUNTRY_CODES = ['CN', 'RU', 'TW', 'US'];

export function getCountryName(
  countryCode: string,
  language: Language,
): string {
  const select = ALIASED_COUNTRY_CODES.includes(countryCode)
    ? 'alias'
    : 'official';
  return getName(countryCode, language, { select }) ?? countryCode;
}

/** Returns every ISO 3166-1 country, sorted by its name in `language`. */
export function listCountries(language: Language) {
  const collator = new Intl.Collator(language);
  return Object.keys(getNames(language))
    .map((code) => ({ code, name: getCountryName(code, language) }))
    .sort((left, right) => collator.compare(left.name, right.name));
}
