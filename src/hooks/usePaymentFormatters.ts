import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isToday } from 'date-fns/isToday';
import { minutesInHour } from 'date-fns/constants';

import { roundAmountUp } from '../utils/amounts';
import { isFiatAsset } from '../utils/assets';
import type { RouteIdentity } from '../utils/paymentOptions';
import { useFormatters } from './useFormatters';
import { useTranslation } from './useTranslation';

const MAX_VISIBLE_DECIMALS = 8;

export function usePaymentFormatters() {
  const { t } = useTranslation();
  const { formatAmount, formatAssetLabel, formatDate } = useFormatters();

  /** Returns how the recipient is paid: `SEPA` or `USDC on Base`. */
  function formatPayoutMethod(rail: string | null, toAsset: string): string {
    return isFiatAsset(toAsset) && rail ? rail : formatAssetLabel(toAsset);
  }

  /** Returns `SWIFT from EUR` or `USDC on Base from your wallet`. */
  function formatRouteName({
    rail,
    fromAsset,
    toAsset,
  }: RouteIdentity): string {
    return t(
      isFiatAsset(fromAsset)
        ? 'pay.routes.fromAccount'
        : 'pay.routes.fromWallet',
      {
        method: formatPayoutMethod(rail, toAsset),
        currency: fromAsset,
      },
    );
  }

  /** Returns `Up to 0.00000213 ETH`. */
  function formatMaximum(amount: string, assetId: string): string {
    return t('review.upTo', {
      amount: formatAmount(
        roundAmountUp(amount, MAX_VISIBLE_DECIMALS),
        assetId,
      ),
    });
  }

  function formatArrival(estimate: string): string {
    if (differenceInMinutes(estimate, new Date()) < minutesInHour) {
      return t('pay.arrival.minutes');
    }
    return isToday(estimate)
      ? t('pay.arrival.today')
      : t('pay.arrival.date', { date: formatDate(estimate, 'weekday') });
  }

  return { formatPayoutMethod, formatRouteName, formatMaximum, formatArrival };
}
