import { useForm } from 'react-hook-form';

import {
  BottomSheet,
  Button,
  CheckboxField,
  ExplanationList,
  Notice,
} from '../../components/common';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useAcknowledgeVaultRisksMutation,
  type VaultResponse,
} from '../../store/api/generated';

const RISKS = [
  { name: 'contract', icon: 'code-slash-outline' },
  { name: 'liquidity', icon: 'water-outline' },
  { name: 'market', icon: 'trending-down' },
] as const;

interface RiskAcknowledgementSheetProps {
  vault: VaultResponse;
  onAcknowledged: () => void;
  onClose: () => void;
}

export function RiskAcknowledgementSheet({
  vault,
  onAcknowledged,
  onClose,
}: RiskAcknowledgementSheetProps) {
  const { t } = useTranslation();
  const [acknowledgeRisks] = useAcknowledgeVaultRisksMutation();
  const form = useForm({ defaultValues: { isAccepted: false } });
  const { submitError, setSubmitError } = useSubmitError(form);

  const generalRisks = RISKS.map(({ name, icon }) => ({
    icon,
    title: t(`vaults.risks.${name}.title`),
    text: t(`vaults.risks.${name}.text`),
  }));
  const vaultRisk = {
    icon: 'alert-circle-outline',
    title: t('vaults.vaultRisks'),
    text: vault.riskText,
  } as const;
  const submitForm = form.handleSubmit(() =>
    acknowledgeRisks({ vaultId: vault.id })
      .unwrap()
      .then(onAcknowledged, setSubmitError),
  );

  return (
    <BottomSheet isVisible title={t('vaults.risks.title')} onClose={onClose}>
      <ExplanationList
        items={vault.riskText ? [...generalRisks, vaultRisk] : generalRisks}
        tone="warning"
      />
      <CheckboxField
        control={form.control}
        name="isAccepted"
        label={t('vaults.risks.consent')}
      />
      <Notice tone="error" message={submitError} />
      <Button
        label={t('common.continue')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
