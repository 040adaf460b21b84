import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AmountField,
  Button,
  Card,
  DiscardChangesGuard,
  IconBadge,
  Notice,
  Screen,
  SegmentedField,
  SelectField,
  type SelectOption,
  Touchable,
} from '../../components/common';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import type { ConversionDefaults } from '../../navigation/types';
import type {
  AssetResponse,
  ConversionOption,
} from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { isFiatAsset } from '../../utils/assets';
import { getAmountAsset } from '../../utils/quotes';
import { ConversionEstimate } from './ConversionEstimate';
import { useConversionForm } from './useConversionForm';

interface ConversionFormProps {
  options: ConversionOption[];
  assets: AssetResponse[];
  defaults: ConversionDefaults;
  /** Shown below the form. */
  children: ReactNode;
}

export function ConversionForm({
  options,
  assets,
  defaults,
  children,
}: ConversionFormProps) {
  const { t } = useTranslation();
  const { formatAssetLabel, formatCurrencyName } = useFormatters();
  const { formatBalance } = useBalanceFormatter();
  const getErrorMessage = useErrorMessage();
  const disabledReason = useOutgoingDisabledReason();
  const { form, from, to, side, estimateQuery, ...conversion } =
    useConversionForm(options, defaults);
  const {
    control,
    formState: { dirtyFields, isSubmitting },
  } = form;
  const estimateError = estimateQuery.isError
    ? getErrorMessage(estimateQuery.error)
    : undefined;

  function createAssetOption(assetId: string): SelectOption {
    const balance = options.find((option) => option.from === assetId)?.balance;
    return {
      value: assetId,
      label: isFiatAsset(assetId)
        ? formatCurrencyName(assetId)
        : formatAssetLabel(assetId),
      description:
        balance &&
        t('pay.available', { amount: formatBalance(balance, assetId) }),
      icon: isFiatAsset(assetId) ? 'cash-outline' : 'wallet-outline',
    };
  }

  return (
    <Screen
      title={t('convert.title')}
      footer={
        <>
          <Notice
            tone="error"
            message={conversion.submitError ?? estimateError}
          />
          <Button
            label={t('pay.review')}
            isLoading={isSubmitting}
            disabledReason={disabledReason}
            onPress={conversion.submitForm}
          />
        </>
      }
    >
      <Card>
        <SelectField
          control={control}
          name="from"
          label={t('convert.from')}
          options={options.map((option) => createAssetOption(option.from))}
          rules={{ onChange: conversion.updateTarget }}
        />
        {conversion.canSwap && (
          <View style={styles.swap}>
            <Touchable
              aria-label={t('convert.swap')}
              onPress={conversion.swapAssets}
            >
              <IconBadge icon="swap-vertical" />
            </Touchable>
          </View>
        )}
        <SelectField
          control={control}
          name="to"
          label={t('convert.to')}
          options={conversion.targets.map(createAssetOption)}
        />
      </Card>
      <Card>
        <SegmentedField
          control={control}
          name="side"
          label={t('pay.amountSide')}
          options={(['amountIn', 'amountOut'] as const).map((value) => ({
            value,
            label: t(`convert.sides.${value}`),
          }))}
        />
        <AmountField
          control={control}
          name="amount"
          label={t('pay.amount')}
          hint={side === 'amountIn' ? t('pay.feeHint') : undefined}
          asset={getAmountAsset(assets, side === 'amountIn' ? from : to)}
          rules={{ onChange: () => form.clearErrors('root') }}
          onMax={conversion.enterMaxAmount}
        />
      </Card>
      {estimateQuery.currentData && (
        <ConversionEstimate terms={estimateQuery.currentData} side={side} />
      )}
      {children}
      <DiscardChangesGuard hasChanges={Boolean(dirtyFields.amount)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The button shares a line with the next field's label.
  swap: { alignSelf: 'center', marginBottom: -spacing.xl, zIndex: 1 },
});
