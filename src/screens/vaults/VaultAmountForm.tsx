import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  Card,
  DiscardChangesGuard,
  Notice,
  Screen,
} from '../../components/common';
import { BalanceAmountField } from '../../components/wallet/BalanceAmountField';
import { useFormatters } from '../../hooks/useFormatters';
import { useSigningDisabledReason } from '../../hooks/useSigningDisabledReason';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import { VaultCard } from './VaultCard';
import type { LoadedVault } from './VaultLoader';

interface VaultAmountFormProps extends LoadedVault {
  action: 'deposit' | 'withdraw';
  balance: string;
  onSubmit: (amount: string) => Promise<void>;
  children: ReactNode;
}

export function VaultAmountForm({
  vault,
  asset,
  action,
  balance,
  onSubmit,
  children,
}: VaultAmountFormProps) {
  const { t } = useTranslation();
  const { formatAssetLabel } = useFormatters();
  const disabledReason = useSigningDisabledReason();
  const form = useForm({ defaultValues: { amount: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const { submitError, setSubmitError } = useSubmitError(form, {
    amountIn: 'amount',
    amountOut: 'amount',
  });
  const submitForm = form.handleSubmit(({ amount }) =>
    onSubmit(amount).catch(setSubmitError),
  );

  return (
    <Screen
      title={t(`vaults.${action}.title`)}
      footer={
        <>
          <Notice tone="error" message={submitError} />
          <Button
            label={t('vaults.review')}
            isLoading={isSubmitting}
            disabledReason={disabledReason}
            onPress={submitForm}
          />
        </>
      }
    >
      <VaultCard
        vault={vault}
        title={vault.name}
        subtitle={formatAssetLabel(asset.id)}
      />
      <Card>
        <BalanceAmountField
          control={form.control}
          name="amount"
          label={t(`vaults.${action}.amount`)}
          asset={asset}
          balance={balance}
        />
      </Card>
      {children}
      <DiscardChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
