import { AmountSummaryCard } from '../../components/payments/AmountSummaryCard';
import { GroupedIdentifier } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { usePaymentFormatters } from '../../hooks/usePaymentFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { QuoteRequest, QuoteResponse } from '../../store/api/generated';
import { getReceivedAmount } from '../../utils/quotes';
import { joinDetails } from '../../utils/text';

interface QuoteSummaryProps {
  kind: QuoteRequest['kind'];
  quote: QuoteResponse;
}

/** What arrives, and where: the whole account number or address. */
export function QuoteSummary({ kind, quote }: QuoteSummaryProps) {
  const { t } = useTranslation();
  const { formatAccountName, formatAmount } = useFormatters();
  const { formatPayoutMethod } = usePaymentFormatters();
  const { amount, assetId } = getReceivedAmount(quote);
  const { name, iban, accountNumber, swift, address } = quote.counterparty;
  const isToOwnAccount = kind === 'conversion' || kind === 'vault_withdraw';
  const identifier = isToOwnAccount ? null : (iban ?? accountNumber ?? address);

  return (
    <AmountSummaryCard
      label={t(`review.receives.${kind}`, { name: name ?? '' })}
      amount={formatAmount(amount, assetId)}
      caption={
        isToOwnAccount
          ? formatAccountName(assetId)
          : joinDetails(
              kind === 'vault_deposit' && name,
              formatPayoutMethod(quote.rail, assetId),
              swift,
            )
      }
    >
      {identifier ? (
        <GroupedIdentifier
          value={identifier}
          hasHighlightedEnds={identifier === address}
          align="center"
        />
      ) : null}
    </AmountSummaryCard>
  );
}
