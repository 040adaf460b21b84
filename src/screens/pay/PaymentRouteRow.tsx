import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Icon, Touchable } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { usePaymentFormatters } from '../../hooks/usePaymentFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { PaymentOption, PaymentRoute } from '../../store/api/generated';
import { radii, spacing } from '../../styles/theme';
import { joinDetails } from '../../utils/text';

interface PaymentRouteRowProps {
  option: PaymentOption;
  /** The option's price, once an amount is entered. */
  route: PaymentRoute | undefined;
  displayCurrency: string;
  /** False if there is nothing to compare the route with. */
  hasBadges: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function PaymentRouteRow({
  option,
  route,
  displayCurrency,
  hasBadges,
  isSelected,
  onPress,
}: PaymentRouteRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatAmount } = useFormatters();
  const { formatArrival, formatRouteName } = usePaymentFormatters();
  const getErrorMessage = useErrorMessage();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.container,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.surface,
        },
      ]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        tone={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="titleSmall" style={styles.title}>
            {formatRouteName(option)}
          </AppText>
          {hasBadges && (route?.isCheapest || route?.isFastest) && (
            <View style={styles.badges}>
              {route.isCheapest && (
                <Badge tone="success" label={t('pay.routes.cheapest')} />
              )}
              {route.isFastest && <Badge label={t('pay.routes.fastest')} />}
            </View>
          )}
        </View>
        {route?.terms && (
          <AppText variant="bodySmall" tone="textSecondary">
            {joinDetails(
              route.totalCost !== null &&
                t('pay.routes.cost', {
                  amount: formatAmount(route.totalCost, displayCurrency),
                }),
              formatArrival(route.terms.arrivalEstimate),
            )}
          </AppText>
        )}
        {route?.terms && isSelected && (
          <AppText variant="bodySmall">
            {t('pay.routes.total', {
              amount: formatAmount(route.terms.total, option.fromAsset),
            })}
          </AppText>
        )}
        {route?.error && (
          <AppText variant="bodySmall" tone="error">
            {getErrorMessage({ ...route.error, status: null })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 14,
    borderWidth: 2,
    borderRadius: radii.row,
  },
  body: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  badges: { flexDirection: 'row', gap: spacing.xs },
  title: { flexGrow: 1, maxWidth: '100%' },
});
