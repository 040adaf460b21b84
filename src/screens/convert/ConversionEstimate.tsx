import { Divider } from 'react-native-paper';

import { Card, DetailRow } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { QuoteTerms } from '../../store/api/generated';
import type { AmountSide } from '../../utils/quotes';

interface ConversionEstimateProps {
  terms: QuoteTerms;
  /** The side that the user entered. The estimate leads with the other one. */
  side: AmountSide;
}

export function ConversionEstimate({ terms, side }: ConversionEstimateProps) {
  const { t } = useTranslation();
  const { formatAmount, formatRate } = useFormatters();

  return (
    <Card>
      {side === 'amountIn' ? (
        <DetailRow
          isTotal
          label={t('convert.estimatedOut')}
          value={formatAmount(terms.amountOut, terms.to)}
        />
      ) : (
        <DetailRow
          isTotal
          label={t('convert.estimatedTotal')}
          value={formatAmount(terms.total, terms.from)}
        />
      )}
      <Divider />
      <DetailRow
        label={t('review.rate')}
        value={formatRate(terms.rate, terms.from, terms.to)}
      />
      <DetailRow
        label={t('review.fee')}
        value={formatAmount(terms.fee, terms.feeCurrency)}
      />
    </Card>
  );
}
