import { I18n } from 'i18n-js';

import { translations } from '../locales';
import type { Translations } from '../locales/en';

export type Language = keyof typeof translations;
export type LanguagePreference = Language | 'system';

export const LANGUAGES = Object.keys(translations) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

type TranslationLeaf = string | { one: string; other: string };

type LeafPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends TranslationLeaf
    ? Key
    : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = LeafPath<Translations>;
export type TranslationParams = Record<string, string | number>;
export type Translate = (
  key: TranslationKey,
  params?: TranslationParams,
) => string;

const i18n = new I18n(translations, { defaultLocale: DEFAULT_LANGUAGE });

export function createTranslate(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, locale: language });
}

/** Narrows a key built from a server-supplied code, which may be newer than this app. */
export function isTranslationKey(key: string): key is TranslationKey {
  return i18n.get(key) !== undefined;
}

/** Returns `preference`, or for `system` the first supported entry of `deviceLanguageCodes`. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  return deviceLanguageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
