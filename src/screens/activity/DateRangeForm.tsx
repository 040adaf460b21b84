import { useForm } from 'react-hook-form';

import { Button, DateRangeFields, SectionTitle } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import { toIsoDate } from '../../utils/dates';
import type { DateRange } from '../../utils/periodPresets';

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
      <DateRangeFields control={control} />
      <Button
        label={t('activity.period.apply')}
        onPress={handleSubmit((range) => onSubmit(range))}
      />
    </>
  );
}
