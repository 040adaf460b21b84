import { StyleSheet, View } from 'react-native';

import { BalanceVisibilityButton } from '../../components/account/BalanceVisibilityButton';
import { AppText, HeadlineAmount, TopPanel } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import type { Overview } from '../../store/api/generated';
import { radii, spacing } from '../../styles/theme';
import { ValueHistoryChart } from './ValueHistoryChart';

interface TotalValuePanelProps {
  /** Undefined until the first response. */
  overview: Overview | undefined;
  isLoading: boolean;
}

export function TotalValuePanel({ overview, isLoading }: TotalValuePanelProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatBalance } = useBalanceFormatter();
  const hasAccounts =
    overview && (overview.accounts.length > 0 || overview.wallet !== null);

  return (
    <TopPanel>
      <View style={styles.header}>
        <View accessible style={styles.total}>
          <AppText variant="bodySmall" tone="textSecondary">
            {t('home.totalValue')}
          </AppText>
          {overview || !isLoading ? (
            <HeadlineAmount>
              {overview
                ? formatBalance(overview.totalValue, overview.currency)
                : '–'}
            </HeadlineAmount>
          ) : (
            <View
              style={[styles.placeholder, { backgroundColor: colors.disabled }]}
            />
          )}
        </View>
        <BalanceVisibilityButton />
      </View>
      {hasAccounts && <ValueHistoryChart overview={overview} />}
    </TopPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
  total: { flex: 1 },
  placeholder: {
    width: 180,
    height: 26,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
