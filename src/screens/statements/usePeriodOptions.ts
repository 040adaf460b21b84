import { endOfQuarter } from 'date-fns/endOfQuarter';
import { getQuarter } from 'date-fns/getQuarter';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { subQuarters } from 'date-fns/subQuarters';
import { useState } from 'react';

import type { SelectOption } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { toIsoDate } from '../../utils/dates';
import { type DateRange, listPeriodPresets } from '../../utils/periodPresets';

/** Returns the periods of the Activity filter, starting with the current month, and the last full quarter. */
export function usePeriodOptions(): (SelectOption & DateRange)[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [currentDate] = useState(() => new Date());

  const options = listPeriodPresets(currentDate).map(
    ({ id, from, to, labelStyle }) => ({
      value: id,
      label: formatDate(from, labelStyle),
      from,
      to,
      isYear: labelStyle === 'year',
    }),
  );
  const quarterDate = subQuarters(currentDate, 1);
  const quarterOption = {
    value: 'quarter',
    label: t('statements.period.quarter', {
      quarter: getQuarter(quarterDate),
      year: quarterDate.getFullYear(),
    }),
    from: toIsoDate(startOfQuarter(quarterDate)),
    to: toIsoDate(endOfQuarter(quarterDate)),
  };
  return [
    ...options.filter(({ isYear }) => !isYear),
    quarterOption,
    ...options.filter(({ isYear }) => isYear),
  ];
}
