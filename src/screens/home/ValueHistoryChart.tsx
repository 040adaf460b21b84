import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText, AreaChart, Button } from '../../components/common';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useGetValueHistoryQuery,
  type Overview,
  type ValueHistory,
} from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { ChartPeriodButtons, type ChartPeriod } from './ChartPeriodButtons';

/** The period whose history is part of the overview response. */
const OVERVIEW_PERIOD: ChartPeriod = '1M';
const CHART_HEIGHT = 130;

interface HistoryPlotProps {
  history: ValueHistory;
}

function HistoryPlot({ history }: HistoryPlotProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatBalance } = useBalanceFormatter();
  // A date without a price is omitted, because zero would be a wrong value.
  const points = history.items.flatMap(({ date, value }) =>
    value === null
      ? []
      : {
          value: Number(value),
          valueLabel: formatBalance(value, history.currency),
          label: formatDate(date),
        },
  );

  if (points.length < 2) {
    return (
      <AppText tone="textSecondary" align="center">
        {t('home.chartUnavailable')}
      </AppText>
    );
  }
  return (
    <AreaChart
      title={t('home.totalValue')}
      points={points}
      height={CHART_HEIGHT}
    />
  );
}

interface ValueHistoryChartProps {
  overview: Overview;
}

export function ValueHistoryChart({ overview }: ValueHistoryChartProps) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(OVERVIEW_PERIOD);
  const isOverviewPeriod = period === OVERVIEW_PERIOD;
  const query = useGetValueHistoryQuery(
    isOverviewPeriod ? skipToken : { period },
  );
  const history = isOverviewPeriod
    ? { currency: overview.currency, items: overview.history }
    : query.currentData;

  return (
    <>
      <View style={styles.chart}>
        {history && <HistoryPlot history={history} />}
        {!history && !query.isError && (
          <ActivityIndicator aria-label={t('common.loading')} />
        )}
        {!history && query.isError && (
          <>
            <AppText tone="textSecondary" align="center">
              {t('home.chartFailed')}
            </AppText>
            <Button
              variant="text"
              label={t('common.retry')}
              onPress={query.refetch}
            />
          </>
        )}
      </View>
      <ChartPeriodButtons value={period} onChange={setPeriod} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: {
    minHeight: CHART_HEIGHT,
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
  },
});
