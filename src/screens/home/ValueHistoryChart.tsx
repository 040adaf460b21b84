import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText, Button } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useGetValueHistoryQuery,
  type Overview,
} from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { ChartPeriodButtons, type ChartPeriod } from './ChartPeriodButtons';
import { HistoryPlot, PLOT_HEIGHT } from './HistoryPlot';

/** The period whose history is part of the overview response. */
const OVERVIEW_PERIOD: ChartPeriod = '1M';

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
        {history && (
          <HistoryPlot
            history={history}
            periodName={t(`home.periodNames.${period}`)}
          />
        )}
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
    minHeight: PLOT_HEIGHT,
    marginTop: -spacing.sm,
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
  },
});
