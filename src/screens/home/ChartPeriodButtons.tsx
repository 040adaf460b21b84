import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { GetValueHistoryApiArg } from '../../store/api/generated';
import { radii, sizes } from '../../styles/theme';

export type ChartPeriod = GetValueHistoryApiArg['period'];

const PERIODS: ChartPeriod[] = ['1W', '1M', '3M', '1Y', 'ALL'];

interface ChartPeriodButtonsProps {
  value: ChartPeriod;
  onChange: (period: ChartPeriod) => void;
}

export function ChartPeriodButtons({
  value,
  onChange,
}: ChartPeriodButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View
      role="radiogroup"
      aria-label={t('home.period')}
      style={styles.container}
    >
      {PERIODS.map((period) => {
        const isSelected = period === value;
        return (
          <Touchable
            key={period}
            role="radio"
            aria-label={t(`home.periodNames.${period}`)}
            aria-checked={isSelected}
            onPress={() => onChange(period)}
            style={[
              styles.button,
              { backgroundColor: isSelected ? colors.primary : colors.surface },
            ]}
          >
            <AppText
              variant="labelMedium"
              tone={isSelected ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.6}
            >
              {t(`home.periods.${period}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', justifyContent: 'space-around' },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
