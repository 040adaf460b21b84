import { useWatch, type Control } from 'react-hook-form';

import {
  Card,
  DateRangeFields,
  type IconName,
  SelectField,
  type SelectOption,
} from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import type {
  AccountKind,
  StatementAccountOption,
  StatementFormat,
} from '../../store/api/generated';
import { joinDetails } from '../../utils/text';
import { CUSTOM_PERIOD, type StatementFormValues } from './useStatementForm';
import { useStatementFormatters } from './useStatementFormatters';

const ACCOUNT_ICONS: Record<AccountKind, IconName> = {
  fiat: 'business-outline',
  wallet: 'wallet-outline',
  vault: 'trending-up-outline',
};

interface StatementFieldsProps {
  control: Control<StatementFormValues>;
  accounts: StatementAccountOption[];
  periodOptions: SelectOption[];
  formats: StatementFormat[];
}

export function StatementFields({
  control,
  accounts,
  periodOptions,
  formats,
}: StatementFieldsProps) {
  const { t } = useTranslation();
  const { formatAccount } = useStatementFormatters();
  const period = useWatch({ control, name: 'period' });

  const accountOptions = accounts.map((account) => ({
    value: account.id,
    label: formatAccount(account),
    description: joinDetails(
      t(`statements.account.kinds.${account.kind}`),
      account.status === 'closed' && t('statements.account.closed'),
    ),
    icon: ACCOUNT_ICONS[account.kind],
  }));
  const formatOptions = formats.map((format) => ({
    value: format,
    label: t(`statements.format.names.${format}`),
    description: t(`statements.format.hints.${format}`),
  }));

  return (
    <Card>
      <SelectField
        control={control}
        name="accountId"
        label={t('statements.account.label')}
        options={accountOptions}
      />
      <SelectField
        control={control}
        name="period"
        label={t('statements.period.label')}
        options={[
          ...periodOptions,
          { value: CUSTOM_PERIOD, label: t('statements.period.custom') },
        ]}
      />
      {period === CUSTOM_PERIOD && (
        <DateRangeFields control={control} maximumDate={new Date()} />
      )}
      <SelectField
        control={control}
        name="format"
        label={t('statements.format.label')}
        options={formatOptions}
      />
    </Card>
  );
}
