import { Notice } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { QuoteResponse } from '../../store/api/generated';
import { formatNetworkName, getAssetNetwork } from '../../utils/assets';

interface QuoteNotesProps {
  quote: QuoteResponse;
}

export function QuoteNotes({ quote }: QuoteNotesProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { kind, remainingDailyLimit, limitCurrency } = quote;
  const recipientNetwork =
    kind === 'payment' || kind === 'onchain_send'
      ? getAssetNetwork(quote.to)
      : null;

  return (
    <>
      {quote.payeeCheck?.result === 'match' && (
        <Notice tone="success" message={t('review.payeeCheck.match')} />
      )}
      {quote.charges === 'SHA' && (
        <Notice tone="warning" message={t('pay.charges.hint.SHA')} />
      )}
      {recipientNetwork !== null && (
        <Notice
          tone="warning"
          message={t('review.networkWarning', {
            network: formatNetworkName(recipientNetwork),
          })}
        />
      )}
      {remainingDailyLimit !== null && limitCurrency !== null && (
        <Notice
          icon="speedometer-outline"
          message={t('review.remainingLimit', {
            amount: formatAmount(remainingDailyLimit, limitCurrency),
          })}
        />
      )}
    </>
  );
}
