import { useTranslation } from '../../hooks/useTranslation';
import type { FiatAccountResponse } from '../../store/api/generated';
import { listBankDetails } from '../../utils/bankDetails';
import { CopyableRow } from '../common';

interface BankDetailRowsProps {
  account: FiatAccountResponse;
}

export function BankDetailRows({ account }: BankDetailRowsProps) {
  const { t } = useTranslation();

  return listBankDetails(account, t).map(({ name, label, value }) => (
    <CopyableRow
      key={name}
      label={label}
      value={value}
      format={name === 'iban' ? 'grouped' : 'text'}
    />
  ));
}
