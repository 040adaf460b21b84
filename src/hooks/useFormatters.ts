import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useMemo } from 'react';

import { getCountryName } from '../services/countries';
import { isTranslationKey, type Translate } from '../services/i18n';
import {
  formatAmount,
  formatCompactAmount,
  formatDecimal,
  formatPercent,
  getDisplaySymbol,
  type AmountFormatOptions,
  type DecimalFormatOptions,
} from '../utils/amountFormatting';
import { splitAmount } from '../utils/amounts';
import {
  formatNetworkName,
  getAssetNetwork,
  getAssetSymbol,
  isFiatAsset,
} from '../utils/assets';
import {
  formatDate,
  parseDate,
  type DateInput,
  type DateStyle,
} from '../utils/dates';
import { useTranslation } from './useTranslation';

const RATE_PRECISION = 6;

/** Rates below 1 keep `RATE_PRECISION` digits after their leading zeros. */
function getRateOptions(rate: string): DecimalFormatOptions {
  const { integer, fraction } = splitAmount(rate);
  const leadingZeroCount =
    integer === '0' ? Math.max(fraction.search(/[1-9]/), 0) : 0;
  return { minDecimals: 2, maxDecimals: leadingZeroCount + RATE_PRECISION };
}

function formatElapsedTime(value: DateInput, t: Translate): string {
  const minuteCount = differenceInMinutes(new Date(), parseDate(value));
  if (minuteCount < 1) {
    return t('common.elapsed.now');
  }
  if (minuteCount < minutesInHour) {
    return t('common.elapsed.minutes', { count: minuteCount });
  }
  if (minuteCount < minutesInDay) {
    return t('common.elapsed.hours', {
      count: Math.floor(minuteCount / minutesInHour),
    });
  }
  return t('common.elapsed.days', {
    count: Math.floor(minuteCount / minutesInDay),
  });
}

function formatAssetLabel(assetId: string, t: Translate): string {
  const network = getAssetNetwork(assetId);
  if (network === null) {
    return assetId;
  }
  return t('common.assetOnNetwork', {
    symbol: getAssetSymbol(assetId),
    network: formatNetworkName(network),
  });
}

function formatCurrencyName(currency: string, t: Translate): string {
  const key = `common.currencies.${currency}`;
  return isTranslationKey(key) ? t(key) : currency;
}

// Each currency has a whole title, because languages inflect its name there ("Cuenta en euros").
function formatAccountName(assetId: string, t: Translate): string {
  if (!isFiatAsset(assetId)) {
    return formatAssetLabel(assetId, t);
  }
  const key = `account.fiatTitles.${assetId}`;
  return isTranslationKey(key)
    ? t(key)
    : t('account.fiatTitle', { currency: assetId });
}

/** Returns formatting functions bound to the current language and region. */
export function useFormatters() {
  const { t, language, regionalFormat } = useTranslation();

  return useMemo(
    () => ({
      formatAmount: (
        amount: string,
        assetId: string,
        options?: AmountFormatOptions,
      ) => formatAmount(amount, assetId, regionalFormat, options),
      formatCompactAmount: (
        amount: string,
        assetId: string,
        options?: AmountFormatOptions,
      ) => formatCompactAmount(amount, assetId, regionalFormat, options),
      formatDecimal: (value: string, options?: DecimalFormatOptions) =>
        formatDecimal(value, regionalFormat, options),
      formatPercent: (ratio: string) => formatPercent(ratio, regionalFormat),
      formatRate: (rate: string, fromAssetId: string, toAssetId: string) => {
        const digits = formatDecimal(
          rate,
          regionalFormat,
          getRateOptions(rate),
        );
        return `1 ${getAssetSymbol(fromAssetId)} = ${digits} ${getAssetSymbol(toAssetId)}`;
      },
      formatDate: (value: DateInput, style: DateStyle = 'date') =>
        formatDate(value, style, regionalFormat.localeTag),
      formatElapsedTime: (value: DateInput) => formatElapsedTime(value, t),
      formatAssetLabel: (assetId: string) => formatAssetLabel(assetId, t),
      formatCurrencyName: (currency: string) => formatCurrencyName(currency, t),
      formatAccountName: (assetId: string) => formatAccountName(assetId, t),
      formatCountryName: (countryCode: string) =>
        getCountryName(countryCode, language),
      formatCountryList: (countryCodes: string[]) =>
        countryCodes
          .map((countryCode) => getCountryName(countryCode, language))
          .sort(new Intl.Collator(language).compare)
          .join(', '),
      getDisplaySymbol: (assetId: string) =>
        getDisplaySymbol(assetId, regionalFormat),
    }),
    [t, language, regionalFormat],
  );
}
