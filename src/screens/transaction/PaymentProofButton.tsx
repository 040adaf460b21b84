import { Button } from '../../components/common';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useTranslation } from '../../hooks/useTranslation';
import type { TransactionResponse } from '../../store/api/generated';

interface PaymentProofButtonProps {
  transaction: TransactionResponse;
}

/** Renders nothing unless money has left for a recipient. */
export function PaymentProofButton({ transaction }: PaymentProofButtonProps) {
  const { t } = useTranslation();
  const { shareDownload, isDownloading } = useShareDownload();
  const { id, direction, status, bookingDate } = transaction;
  const isSent =
    direction === 'out' && (status === 'processing' || status === 'completed');

  if (!isSent) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t('transactions.detail.proof')}
      isLoading={isDownloading}
      onPress={() =>
        shareDownload(
          `/transactions/${id}/proof`,
          `proof-of-payment-${bookingDate}.pdf`,
        )
      }
    />
  );
}
