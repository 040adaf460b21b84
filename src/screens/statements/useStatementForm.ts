import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSubmitError } from '../../hooks/useSubmitError';
import type {
  StatementAccountOption,
  StatementFormat,
  StatementRequest,
} from '../../store/api/generated';
import { toIsoDate } from '../../utils/dates';
import { usePeriodOptions } from './usePeriodOptions';
import { useStatementExport } from './useStatementExport';

export const CUSTOM_PERIOD = 'custom';
const DEFAULT_FORMAT: StatementFormat = 'pdf';

export interface StatementFormValues extends StatementRequest {
  /** A period option's value. `from` and `to` apply only to `CUSTOM_PERIOD`. */
  period: string;
}

/** `accounts` must not be empty. */
export function useStatementForm(
  accounts: StatementAccountOption[],
  initialAccountId: string | undefined,
) {
  const getAccount = (accountId: string | undefined) =>
    accounts.find(({ id }) => id === accountId) ?? accounts[0];
  const periodOptions = usePeriodOptions();
  const [currentMonth] = periodOptions;
  const form = useForm<StatementFormValues>({
    defaultValues: {
      accountId: getAccount(initialAccountId).id,
      period: currentMonth.value,
      from: currentMonth.from,
      to: toIsoDate(new Date()),
      format: DEFAULT_FORMAT,
    },
  });
  const { control, setValue } = form;
  const [accountId, period, format] = useWatch({
    control,
    name: ['accountId', 'period', 'format'],
  });
  const preset = periodOptions.find(({ value }) => value === period);
  const { submitError, setSubmitError } = useSubmitError(
    form,
    preset ? { from: 'period', to: 'period' } : {},
  );
  const { statement, isExporting, exportStatement } = useStatementExport();

  const { formats } = getAccount(accountId);
  const isFormatAvailable = formats.includes(format);
  useEffect(() => {
    if (!isFormatAvailable) {
      setValue('format', DEFAULT_FORMAT);
    }
  }, [isFormatAvailable, setValue]);

  const submitForm = form.handleSubmit(async (values) => {
    const { from, to } = preset ?? values;
    await exportStatement({ accountId, from, to, format }).catch(
      setSubmitError,
    );
  });

  return {
    control,
    formats,
    periodOptions,
    statement,
    isExporting,
    submitError,
    submitForm,
  };
}
