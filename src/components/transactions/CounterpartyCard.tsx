import { Card, CopyableRow, DetailRow } from '../common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { TransactionResponse } from '../../store/api/generated';
import { isFiatAsset } from '../../utils/assets';

interface CounterpartyCardProps {
  transaction: TransactionResponse;
}

export function CounterpartyCard({ transaction }: CounterpartyCardProps) {
  const { t } = useTranslation();
  const { formatAccountName } = useFormatters();
  const {
    kind,
    direction,
    counterparty,
    currency,
    currencyOut,
    rail,
    reference,
    charges,
  } = transaction;
  const isSenderExternal = direction === 'in' || kind === 'vault_withdraw';
  const isRecipientExternal = direction === 'out' || kind === 'vault_deposit';
  const isBankTransfer = direction !== 'internal' && isFiatAsset(currencyOut);

  const rows = [
    {
      label: t('transactions.detail.sender'),
      value: isSenderExternal ? counterparty.name : formatAccountName(currency),
    },
    {
      label: t('transactions.detail.recipient'),
      value: isRecipientExternal
        ? counterparty.name
        : formatAccountName(currencyOut),
    },
    { label: t('transactions.detail.method'), value: isBankTransfer && rail },
    { label: t('transactions.detail.reference'), value: reference },
    {
      label: t('transactions.detail.charges'),
      value:
        (charges === 'OUR' || charges === 'SHA') &&
        t(`transactions.detail.chargeOptions.${charges}`),
    },
    {
      label: t('account.bankDetails.accountNumber'),
      value: counterparty.accountNumber,
    },
    { label: t('account.bankDetails.swift'), value: counterparty.swift },
  ];

  return (
    <Card>
      {rows.map(({ label, value }) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
      {counterparty.iban !== null && (
        <CopyableRow
          label={t('account.bankDetails.iban')}
          value={counterparty.iban}
          format="grouped"
        />
      )}
      {counterparty.address !== null && direction !== 'internal' && (
        <CopyableRow
          label={t('account.walletAddress')}
          value={counterparty.address}
          format="address"
        />
      )}
    </Card>
  );
}
