import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AmountText, AppText } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { ActivitySummary } from '../../store/api/generated';
import { radii, spacing } from '../../styles/theme';
import { estimateAmountWidth } from '../../utils/amountWidth';

type SumName = 'moneyIn' | 'moneyOut' | 'conversionCost';

const FLOW_NAMES: SumName[] = ['moneyIn', 'moneyOut'];

/** The gutter and the card's padding on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;

interface ActivitySummaryCardProps {
  summary: ActivitySummary | undefined;
  isLoading: boolean;
}

export function ActivitySummaryCard({
  summary,
  isLoading,
}: ActivitySummaryCardProps) {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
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

  function renderRow(name: SumName) {
    return (
      <View key={name} accessible style={styles.row}>
        <AppText variant="bodySmall" tone="onPrimary">
          {t(`activity.summary.${name}`)}
        </AppText>
        <AmountText
          variant="titleSmall"
          tone="onPrimary"
          align="right"
          style={styles.rowAmount}
        >
          {formatSum(name)}
        </AmountText>
      </View>
    );
  }

  function renderColumn(name: SumName) {
    return (
      <View
        key={name}
        accessible
        style={name === 'moneyOut' && styles.trailingSum}
      >
        <AppText variant="bodySmall" tone="onPrimary">
          {t(`activity.summary.${name}`)}
        </AppText>
        <AmountText variant="titleLarge" tone="onPrimary">
          {formatSum(name)}
        </AmountText>
      </View>
    );
  }

  const columnsWidth = estimateAmountWidth(
    FLOW_NAMES.map(formatSum).join(' '),
    fonts.titleLarge.fontSize * fontScale,
  );
  const hasColumns = columnsWidth <= width - HORIZONTAL_INSET;

  return (
    <View style={[styles.card, { backgroundColor: colors.primary }]}>
      {hasColumns ? (
        <View style={styles.row}>{FLOW_NAMES.map(renderColumn)}</View>
      ) : (
        FLOW_NAMES.map(renderRow)
      )}
      <View style={[styles.divider, { backgroundColor: colors.onPrimary }]} />
      {renderRow('conversionCost')}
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
  rowAmount: { flexGrow: 1 },
  trailingSum: { flexGrow: 1, alignItems: 'flex-end' },
  divider: { height: 1, opacity: 0.25 },
});
