import { useForm } from 'react-hook-form';

import { Button, DateField, SectionTitle } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import { toIsoDate } from '../../utils/dates';
import type { DateRange } from './periodPresets';

interface DateRangeFormProps {
  initialRange: DateRange | undefined;
  onSubmit: (range: DateRange) => void;
}

export function DateRangeForm({ initialRange, onSubmit }: DateRangeFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<DateRange>({
    defaultValues: initialRange ?? { from: '', to: toIsoDate(new Date()) },
  });

  return (
    <>
      <SectionTitle title={t('activity.period.custom')} />
      <DateField
        control={control}
        name="from"
        label={t('activity.period.from')}
        rules={{ deps: 'to' }}
      />
      <DateField
        control={control}
        name="to"
        label={t('activity.period.to')}
        rules={{
          validate: (to, { from }) =>
            from <= to || t('activity.period.orderError'),
        }}
      />
      <Button
        label={t('activity.period.apply')}
        onPress={handleSubmit((range) => onSubmit(range))}
      />
    </>
  );
}
