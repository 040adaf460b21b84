import { renderHook } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { useLocales } from 'expo-localization';

import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { LocaleProvider } from '../LocaleProvider';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const SEPARATORS = {
  DE: { decimalSeparator: ',', digitGroupingSeparator: '.' },
  ES: { decimalSeparator: ',', digitGroupingSeparator: '.' },
  MX: { decimalSeparator: '.', digitGroupingSeparator: ',' },
  US: { decimalSeparator: '.', digitGroupingSeparator: ',' },
};

function createDeviceLocale(languageTag) {
  const [languageCode, regionCode] = languageTag.split('-');
  return { languageTag, languageCode, regionCode, ...SEPARATORS[regionCode] };
}

function renderLocale(deviceLanguageTags, preference = 'system') {
  useLocales.mockReturnValue(deviceLanguageTags.map(createDeviceLocale));
  const { result } = renderHook(
    () => ({ ...useTranslation(), ...useFormatters() }),
    {
      wrapper: ({ children }) => (
        <LocaleProvider language={preference}>{children}</LocaleProvider>
      ),
    },
  );
  return result.current;
}

describe('language', () => {
  test.each([
    ['en-US', 'Settings'],
    ['de-DE', 'Einstellungen'],
    ['es-MX', 'Ajustes'],
  ])('follows the device language %s', (languageTag, expected) => {
    const { t } = renderLocale([languageTag]);

    expect(t('menu.settings')).toBe(expected);
  });

  test('uses the first supported device language', () => {
    expect(renderLocale(['ca-ES', 'es-ES', 'en-US']).language).toBe('es');
  });

  test('falls back to English when no device language is supported', () => {
    expect(renderLocale(['ca-ES']).language).toBe('en');
  });

  test('prefers the chosen language to the device language', () => {
    expect(renderLocale(['de-DE'], 'es').language).toBe('es');
  });
});

describe('amounts', () => {
  test.each([
    ['de-DE', 'EUR', '12.345,60\u00A0€'],
    ['de-DE', 'USDC:base', '12.345,60\u00A0USDC'],
    ['es-ES', 'EUR', '12.345,60\u00A0€'],
    ['es-MX', 'USD', 'USD\u00A012,345.60'],
  ])('in %s, formats %s as %s', (languageTag, assetId, expected) => {
    const { formatAmount } = renderLocale([languageTag]);

    expect(formatAmount('12345.6', assetId)).toBe(expected);
  });

  test('keeps the regional separators when another language is chosen', () => {
    const { formatDecimal } = renderLocale(['en-US'], 'de');

    expect(formatDecimal('12345.6')).toBe('12,345.6');
  });
});

describe('dates', () => {
  test.each([
    ['en-US', 'Mar 5, 2026'],
    ['de-DE', '5. März 2026'],
    ['es-ES', '5 mar 2026'],
  ])('in %s, formats a date as %s', (languageTag, expected) => {
    const { formatDate } = renderLocale([languageTag]);

    expect(formatDate('2026-03-05')).toBe(expected);
  });

  test('names the month in the chosen language', () => {
    const { formatDate } = renderLocale(['de-DE'], 'es');

    expect(formatDate('2026-03-05', 'monthYear')).toBe('marzo de 2026');
  });

  test.each([
    [1, 'vor 1 Stunde'],
    [48, 'vor 2 Tagen'],
  ])('formats %i elapsed hours in German as %s', (hourCount, expected) => {
    const { formatElapsedTime } = renderLocale(['de-DE']);

    expect(formatElapsedTime(subHours(new Date(), hourCount))).toBe(expected);
  });
});

test('lists countries in the alphabetical order of the language', () => {
  const { formatCountryList } = renderLocale(['de-DE']);

  expect(formatCountryList(['PL', 'AT', 'CN'])).toBe(
    'China, Österreich, Polen',
  );
});

describe('account names', () => {
  test.each([
    ['de-DE', 'USD', 'US-Dollar-Konto'],
    ['es-ES', 'EUR', 'Cuenta en euros'],
  ])('in %s, names the %s account %s', (languageTag, currency, expected) => {
    const { formatAccountName } = renderLocale([languageTag]);

    expect(formatAccountName(currency)).toBe(expected);
  });

  test('uses the code of a currency that has no translation', () => {
    const { formatAccountName } = renderLocale(['de-DE']);

    expect(formatAccountName('PLN')).toBe('PLN-Konto');
  });
});
