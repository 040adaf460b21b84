import { Divider } from 'react-native-paper';

import { Card, DetailRow } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { usePaymentFormatters } from '../../hooks/usePaymentFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { QuoteResponse } from '../../store/api/generated';
import { isZeroAmount } from '../../utils/amounts';

interface QuoteTermsCardProps {
  quote: QuoteResponse;
}

export function QuoteTermsCard({ quote }: QuoteTermsCardProps) {
  const { t } = useTranslation();
  const { formatAccountName, formatAmount, formatRate } = useFormatters();
  const { formatArrival, formatMaximum } = usePaymentFormatters();
  // In a compact layout, the last row is below the fold while Confirm is visible.
  const isTotalFirst = useIsCompactLayout();
  const { from, to, networkFee, networkFeeCurrency, totalCost } = quote;
  // The source of a withdrawal is vault shares, which the user never sees.
  const hasVisibleSource = quote.kind !== 'vault_withdraw';
  const hasRate = quote.channel !== 'vault' && from !== to;
  const totalRow = (
    <DetailRow
      isTotal
      label={t('review.total')}
      value={formatAmount(quote.total, from)}
    />
  );

  return (
    <Card>
      {hasVisibleSource && isTotalFirst && (
        <>
          {totalRow}
          <Divider />
        </>
      )}
      {hasVisibleSource && (
        <DetailRow label={t('review.from')} value={formatAccountName(from)} />
      )}
      {quote.reference !== '' && (
        <DetailRow label={t('pay.reference')} value={quote.reference} />
      )}
      {hasRate && (
        <>
          <DetailRow
            label={t('review.rate')}
            value={formatRate(quote.rate, from, to)}
          />
          <DetailRow
            label={t('review.midRate')}
            value={formatRate(quote.midRate, from, to)}
          />
        </>
      )}
      <DetailRow
        label={t('review.fee')}
        value={
          isZeroAmount(quote.fee)
            ? t('review.noFee')
            : formatAmount(quote.fee, quote.feeCurrency)
        }
      />
      {networkFee !== null && networkFeeCurrency !== null && (
        <DetailRow
          label={t('review.networkFee')}
          value={formatMaximum(networkFee, networkFeeCurrency)}
        />
      )}
      <DetailRow
        label={t(hasRate ? 'review.totalCostWithRate' : 'review.totalCost')}
        value={
          totalCost === null
            ? t('review.costUnavailable')
            : formatAmount(totalCost, quote.displayCurrency)
        }
      />
      <DetailRow
        label={t('review.arrives')}
        value={formatArrival(quote.arrivalEstimate)}
      />
      {hasVisibleSource && !isTotalFirst && (
        <>
          <Divider />
          {totalRow}
        </>
      )}
    </Card>
  );
}
