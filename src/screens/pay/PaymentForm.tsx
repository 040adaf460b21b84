import { StyleSheet, View } from 'react-native';

import { SecurityHoldNotice } from '../../components/account/SecurityHoldNotice';
import {
  AmountField,
  Button,
  Card,
  DiscardChangesGuard,
  FieldMessage,
  Notice,
  Screen,
  SectionTitle,
  SegmentedField,
} from '../../components/common';
import { ReferenceField } from '../../components/payments/ReferenceField';
import { SupplierRow } from '../../components/suppliers/SupplierRow';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import type { PaymentDefaults } from '../../navigation/types';
import {
  type AssetResponse,
  type SupplierResponse,
  useGetOverviewQuery,
} from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { getOptionKey } from '../../utils/paymentOptions';
import { getAmountAsset } from '../../utils/quotes';
import { LimitNotice } from './LimitNotice';
import { PaymentRouteRow } from './PaymentRouteRow';
import { usePaymentForm } from './usePaymentForm';

interface PaymentFormProps {
  supplier: SupplierResponse;
  assets: AssetResponse[];
  defaults: PaymentDefaults;
  onEditSupplier: () => void;
}

function useAccount(assetId: string) {
  const { data } = useGetOverviewQuery();
  const accounts = [...(data?.accounts ?? []), ...(data?.wallet?.assets ?? [])];
  return accounts.find(
    ({ asset, status }) => asset.id === assetId && status !== 'closed',
  );
}

export function PaymentForm({
  supplier,
  assets,
  defaults,
  onEditSupplier,
}: PaymentFormProps) {
  const { t } = useTranslation();
  const { formatBalance } = useBalanceFormatter();
  const { displayCurrency } = useCurrentUser();
  const outgoingDisabledReason = useOutgoingDisabledReason();
  const {
    form,
    option,
    side,
    charges,
    routesQuery,
    submitError,
    selectOption,
    enterMaxAmount,
    submitForm,
  } = usePaymentForm(supplier, defaults);
  const {
    control,
    formState: { dirtyFields, isSubmitting },
  } = form;
  const account = useAccount(option.fromAsset);
  const routes = routesQuery.currentData?.items;
  const hasAlternatives = supplier.paymentOptions.length > 1;

  return (
    <Screen
      title={t('pay.formTitle')}
      footer={
        <>
          <Notice tone="error" message={submitError} />
          <Button
            label={t('pay.review')}
            isLoading={isSubmitting}
            disabledReason={
              outgoingDisabledReason ??
              (account?.status === 'frozen' ? t('errors.account_frozen') : null)
            }
            onPress={submitForm}
          />
        </>
      }
    >
      <SupplierRow supplier={supplier} onPress={onEditSupplier} />
      <SecurityHoldNotice />
      <Card>
        {option.fromAsset !== option.toAsset && (
          <SegmentedField
            control={control}
            name="side"
            label={t('pay.amountSide')}
            options={(['amountOut', 'amountIn'] as const).map((value) => ({
              value,
              label: t(`pay.sides.${value}`),
            }))}
          />
        )}
        <AmountField
          control={control}
          name="amount"
          label={t('pay.amount')}
          hint={
            account &&
            t('pay.available', {
              amount: formatBalance(account.balance, option.fromAsset),
            })
          }
          asset={getAmountAsset(
            assets,
            side === 'amountIn' ? option.fromAsset : option.toAsset,
          )}
          rules={{ onChange: () => form.clearErrors('root') }}
          onMax={enterMaxAmount}
        />
        <ReferenceField control={control} name="reference" />
      </Card>
      <SectionTitle title={t('pay.routes.title')} />
      <View
        role="radiogroup"
        aria-label={t('pay.routes.title')}
        style={styles.routes}
      >
        {supplier.paymentOptions.map((item) => (
          <PaymentRouteRow
            key={getOptionKey(item)}
            option={item}
            route={routes?.find(
              (route) => getOptionKey(route.option) === getOptionKey(item),
            )}
            displayCurrency={displayCurrency}
            hasBadges={hasAlternatives}
            isSelected={item === option}
            onPress={() => selectOption(item)}
          />
        ))}
        {hasAlternatives && !routes && (
          <FieldMessage
            hint={t(
              routesQuery.isError
                ? 'pay.routes.comparisonFailed'
                : 'pay.routes.hint',
            )}
          />
        )}
      </View>
      {option.hasChargeOptions && (
        <Card>
          <SegmentedField
            control={control}
            name="charges"
            label={t('pay.charges.label')}
            hint={t(`pay.charges.hint.${charges}`)}
            options={(['OUR', 'SHA'] as const).map((value) => ({
              value,
              label: t(`pay.charges.options.${value}`),
            }))}
          />
        </Card>
      )}
      <LimitNotice option={option} />
      <DiscardChangesGuard
        hasChanges={Boolean(dirtyFields.amount || dirtyFields.reference)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  routes: { gap: spacing.sm },
});
