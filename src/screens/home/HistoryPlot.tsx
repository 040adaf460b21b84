import { StyleSheet } from 'react-native';

import { AppText, AreaChart } from '../../components/common';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import { useTranslation } from '../../hooks/useTranslation';
import type { ValueHistory } from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { subtractAmounts } from '../../utils/amounts';
import { joinDetails } from '../../utils/text';

const CAPTION_HEIGHT = 18;
const CHART_HEIGHT = 124;
export const PLOT_HEIGHT = CAPTION_HEIGHT + CHART_HEIGHT;

interface HistoryPlotProps {
  history: ValueHistory;
  periodName: string;
}

/** The chart of `history` below its net change. */
export function HistoryPlot({
  history: { currency, items },
  periodName,
}: HistoryPlotProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatBalance } = useBalanceFormatter();
  const { areBalancesHidden } = usePreferences();
  // A date without a price is omitted, because zero would be a wrong value.
  const pricedItems = items.flatMap(({ date, value }) =>
    value === null ? [] : { date, value },
  );

  if (pricedItems.length < 2) {
    return (
      <AppText tone="textSecondary" align="center" style={styles.text}>
        {t('home.chartUnavailable')}
      </AppText>
    );
  }

  const netChange = subtractAmounts(
    pricedItems[pricedItems.length - 1].value,
    pricedItems[0].value,
  );
  const points = pricedItems.map(({ date, value }) => ({
    value: Number(value),
    valueLabel: formatBalance(value, currency),
    label: formatDate(date),
  }));
  return (
    <>
      <AppText variant="bodySmall" tone="textSecondary" style={styles.text}>
        {joinDetails(
          !areBalancesHidden &&
            formatBalance(netChange, currency, { hasPlusSign: true }),
          periodName,
        )}
      </AppText>
      <AreaChart
        title={t('home.totalValue')}
        points={points}
        height={CHART_HEIGHT}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg + spacing.xs },
});
