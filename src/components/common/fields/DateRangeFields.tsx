import type { Control, FieldPath } from 'react-hook-form';

import { useTranslation } from '../../../hooks/useTranslation';
import type { DateRange } from '../../../utils/periodPresets';
import { DateField } from './DateField';

interface DateRangeFieldsProps<Values extends DateRange> {
  control: Control<Values>;
  maximumDate?: Date;
}

export function DateRangeFields<Values extends DateRange>(
  props: DateRangeFieldsProps<Values>,
) {
  const { t } = useTranslation();
  const fromName = 'from' as FieldPath<Values>;
  const toName = 'to' as FieldPath<Values>;

  return (
    <>
      <DateField
        {...props}
        name={fromName}
        label={t('activity.period.from')}
        rules={{ deps: toName }}
      />
      <DateField
        {...props}
        name={toName}
        label={t('activity.period.to')}
        rules={{
          validate: (_value, { from, to }) =>
            from <= to || t('activity.period.orderError'),
        }}
      />
    </>
  );
}
