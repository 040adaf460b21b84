import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/theme';
import { parseDate } from '../../utils/dates';
import { AppText } from '../common';

interface DateHeadingProps {
  bookingDate: string;
}

export function DateHeading({ bookingDate }: DateHeadingProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatHeading(date: Date): string {
    if (isToday(date)) {
      return t('transactions.today');
    }
    if (isYesterday(date)) {
      return t('transactions.yesterday');
    }
    return formatDate(date, isThisYear(date) ? 'weekday' : 'date');
  }

  return (
    <AppText
      role="heading"
      variant="labelLarge"
      tone="textSecondary"
      style={styles.heading}
    >
      {formatHeading(parseDate(bookingDate))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
