import { useLocales } from 'expo-localization';
import { createContext, useMemo, type ReactNode } from 'react';

import {
  createTranslate,
  DEFAULT_LANGUAGE,
  resolveLanguage,
  type Language,
  type LanguagePreference,
  type Translate,
} from '../services/i18n';
import type { RegionalFormat } from '../types/regionalFormat';

interface LocaleContextValue {
  language: Language;
  regionalFormat: RegionalFormat;
  t: Translate;
}

// The default lets the error boundary render its text outside the provider.
export const LocaleContext = createContext<LocaleContextValue>({
  language: DEFAULT_LANGUAGE,
  regionalFormat: {
    localeTag: DEFAULT_LANGUAGE,
    decimalSeparator: '.',
    groupSeparator: ',',
  },
  t: createTranslate(DEFAULT_LANGUAGE),
});

interface LocaleProviderProps {
  language: LanguagePreference;
  children: ReactNode;
}

/** Text follows `language`. Numbers and dates follow the device's region. */
export function LocaleProvider({
  language: preference,
  children,
}: LocaleProviderProps) {
  const deviceLocales = useLocales();
  const language = resolveLanguage(
    preference,
    deviceLocales.map((locale) => locale.languageCode),
  );
  const { regionCode, decimalSeparator, digitGroupingSeparator } =
    deviceLocales[0];

  const value = useMemo(
    () => ({
      language,
      regionalFormat: {
        localeTag: regionCode ? `${language}-${regionCode}` : language,
        decimalSeparator: decimalSeparator ?? '.',
        groupSeparator: digitGroupingSeparator ?? ',',
      },
      t: createTranslate(language),
    }),
    [language, regionCode, decimalSeparator, digitGroupingSeparator],
  );

  return <LocaleContext value={value}>{children}</LocaleContext>;
}
