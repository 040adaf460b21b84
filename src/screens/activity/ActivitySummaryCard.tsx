import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { ActivitySummary } from '../../store/api/generated';
import { radii, spacing } from '../../styles/theme';

type SumName = 'moneyIn' | 'moneyOut' | 'conversionCost';

const FLOW_NAMES: SumName[] = ['moneyIn', 'moneyOut'];

interface ActivitySummaryCardProps {
  summary: ActivitySummary | undefined;
  isLoading: boolean;
}

export function ActivitySummaryCard({
  summary,
  isLoading,
}: ActivitySummaryCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatAmount } = useFormatters();

  function formatSum(name: SumName): string {
    if (!summary) {
      return isLoading ? '…' : t('activity.summary.unavailable');
    }
    const amount = summary[name];
    return amount === null
      ? t('activity.summary.priceMissing')
      : formatAmount(amount, summary.currency);
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.primary }]}>
      <View style={styles.row}>
        {FLOW_NAMES.map((name) => (
          <View
            key={name}
            accessible
            style={name === 'moneyOut' && styles.trailingSum}
          >
            <AppText variant="bodySmall" tone="onPrimary">
              {t(`activity.summary.${name}`)}
            </AppText>
            <AppText
              variant="titleLarge"
              tone="onPrimary"
              maxFontSizeMultiplier={1.5}
            >
              {formatSum(name)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={[styles.divider, { backgroundColor: colors.onPrimary }]} />
      <View accessible style={styles.row}>
        <AppText variant="bodySmall" tone="onPrimary">
          {t('activity.summary.conversionCost')}
        </AppText>
        <AppText variant="titleSmall" tone="onPrimary">
          {formatSum('conversionCost')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  trailingSum: { flexGrow: 1, alignItems: 'flex-end' },
  divider: { height: 1, opacity: 0.25 },
});
