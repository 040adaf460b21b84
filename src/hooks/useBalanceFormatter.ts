import {
  MASKED_AMOUNT,
  type AmountFormatOptions,
} from '../utils/amountFormatting';
import { useFormatters } from './useFormatters';
import { usePreferences } from './usePreferences';
import { useTranslation } from './useTranslation';

/** Returns formatting functions that mask their result while balances are hidden. */
export function useBalanceFormatter() {
  const { t } = useTranslation();
  const { formatAmount, formatCompactAmount } = useFormatters();
  const { areBalancesHidden } = usePreferences();

  return {
    formatBalance: (
      amount: string,
      assetId: string,
      options?: AmountFormatOptions,
    ) =>
      areBalancesHidden
        ? MASKED_AMOUNT
        : formatCompactAmount(amount, assetId, options),
    formatExactBalance: (amount: string, assetId: string) =>
      areBalancesHidden ? MASKED_AMOUNT : formatAmount(amount, assetId),
    /** Formats the caption of a balance. `value` is null if the asset has no price. */
    formatValue(value: string | null, displayCurrency: string): string | null {
      if (value === null) {
        return t('account.priceMissing');
      }
      return areBalancesHidden
        ? null
        : `≈ ${formatAmount(value, displayCurrency)}`;
    },
  };
}
