import { useState } from 'react';
import { Divider } from 'react-native-paper';

import { AccountStatusNotice } from '../../components/account/AccountStatusNotice';
import { BankDetailRows } from '../../components/account/BankDetailRows';
import {
  AppText,
  Button,
  Card,
  FilterPill,
  Notice,
  PillRow,
  QrCode,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../hooks/useTranslation';
import type { FiatAccountResponse } from '../../store/api/generated';
import { buildEpcPayload, formatBankDetails } from '../../utils/bankDetails';
import { joinDetails } from '../../utils/text';

interface BankReceiveDetailsProps {
  /** At least one account. */
  accounts: FiatAccountResponse[];
  initialAccountId?: string;
}

export function BankReceiveDetails({
  accounts,
  initialAccountId,
}: BankReceiveDetailsProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [accountId, setAccountId] = useState(initialAccountId);
  const account = accounts.find(({ id }) => id === accountId) ?? accounts[0];
  const detailsText = formatBankDetails(account, t);
  const epcPayload = buildEpcPayload(account);
  const codeFormat = epcPayload === null ? 'text' : 'epc';

  return (
    <>
      <PillRow>
        {accounts.map(({ id, currency, incomingRails }) => (
          <FilterPill
            key={id}
            label={joinDetails(currency, ...incomingRails)}
            isActive={id === account.id}
            onPress={() => setAccountId(id)}
          />
        ))}
      </PillRow>
      <AccountStatusNotice status={account.status} />
      {account.incomingRails.includes('SWIFT') && (
        <Notice
          tone="warning"
          message={t('receive.bank.swiftNotice', {
            currency: account.currency,
          })}
        />
      )}
      <Card variant="raised">
        <QrCode
          value={epcPayload ?? detailsText}
          label={t(`receive.bank.${codeFormat}CodeLabel`)}
        />
        <AppText variant="bodySmall" tone="textSecondary" align="center">
          {t(`receive.bank.${codeFormat}CodeHint`)}
        </AppText>
        <Divider />
        <BankDetailRows account={account} />
      </Card>
      <Button
        icon="share-outline"
        label={t('account.bankDetails.share')}
        onPress={() => sharing.shareText(detailsText)}
      />
    </>
  );
}
