import { Divider } from 'react-native-paper';

import { BankDetailRows } from '../../components/account/BankDetailRows';
import { Button, Card, DetailRow, SectionTitle } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useTranslation } from '../../hooks/useTranslation';
import type { FiatAccountResponse } from '../../store/api/generated';
import { formatBankDetails } from '../../utils/bankDetails';

interface BankDetailsSectionProps {
  account: FiatAccountResponse;
}

export function BankDetailsSection({ account }: BankDetailsSectionProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { shareDownload, isDownloading } = useShareDownload();
  const formatRails = (rails: string[]) =>
    rails.join(', ') || t('account.bankDetails.noRails');

  return (
    <>
      <SectionTitle
        title={t('account.bankDetails.title')}
        action={{
          label: t('account.bankDetails.share'),
          onPress: () => sharing.shareText(formatBankDetails(account, t)),
        }}
      />
      <Card>
        <BankDetailRows account={account} />
        <Divider />
        <DetailRow
          label={t('account.bankDetails.incomingRails')}
          value={formatRails(account.incomingRails)}
        />
        <DetailRow
          label={t('account.bankDetails.outgoingRails')}
          value={formatRails(account.outgoingRails)}
        />
        {account.status === 'active' && (
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('account.bankDetails.confirmation')}
            isLoading={isDownloading}
            onPress={() =>
              shareDownload(
                `/accounts/${account.id}/confirmation`,
                `account-confirmation-${account.currency}.pdf`,
              )
            }
          />
        )}
      </Card>
    </>
  );
}
