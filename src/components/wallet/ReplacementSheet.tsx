import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAuthenticationMessage } from '../../hooks/useAuthenticationMessage';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type {
  SigningPlan,
  TransactionResponse,
} from '../../store/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { signPlan } from '../../store/signingThunks';
import { addAmounts } from '../../utils/amounts';
import { ConfirmationSheet, DetailRow } from '../common';

interface ReplacementSheetProps {
  transaction: TransactionResponse;
  plan: SigningPlan;
  onClose: () => void;
}

export function ReplacementSheet({
  transaction,
  plan,
  onClose,
}: ReplacementSheetProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const getAuthenticationMessage = useAuthenticationMessage();
  const { runAction, isRunning, errorMessage, setErrorMessage } =
    useAsyncAction();
  const maxNetworkFee = plan.steps.reduce(
    (sum, step) => addAmounts(sum, step.maxNetworkFee),
    '0',
  );

  async function signReplacement() {
    const outcome = await dispatch(
      signPlan(user.id, plan, [{ ...transaction, maxNetworkFee }], {
        promptMessage: t('wallet.steps.signPrompt'),
      }),
    );
    if (outcome.status === 'signed') {
      onClose();
    } else {
      setErrorMessage(getAuthenticationMessage(outcome.reason));
    }
  }

  return (
    <ConfirmationSheet
      isVisible
      title={t('wallet.steps.replaceTitle')}
      message={t('wallet.steps.replaceMessage')}
      confirmLabel={t('wallet.steps.replaceConfirm')}
      isLoading={isRunning}
      errorMessage={errorMessage}
      onConfirm={() => runAction(signReplacement)}
      onCancel={onClose}
    >
      <DetailRow
        label={t('wallet.steps.replaceFee')}
        value={formatAmount(maxNetworkFee, plan.steps[0].networkFeeCurrency)}
      />
    </ConfirmationSheet>
  );
}
