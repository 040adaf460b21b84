import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet, Button } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { DatePickerProps } from '../../types/services';

function AndroidDateDialog({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** The iOS picker is an inline view that reports every movement of its wheels, so a button confirms the date. */
function IosDateSheet({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const { t, regionalFormat } = useTranslation();
  const theme = useAppTheme();
  const [date, setDate] = useState(value);

  return (
    <BottomSheet isVisible title={title} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="spinner"
        locale={regionalFormat.localeTag}
        themeVariant={theme.dark ? 'dark' : 'light'}
        value={date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onSelect(date)} />
    </BottomSheet>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDateDialog {...props} />
  ) : (
    <IosDateSheet {...props} />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
