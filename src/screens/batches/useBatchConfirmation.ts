import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAuthenticationPrompt } from '../../hooks/useAuthenticationPrompt';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { isServerUnavailable } from '../../services/apiError';
import {
  type BatchPreview,
  useConfirmBatchMutation,
} from '../../store/api/generated';
import { listReviewedTransactions } from './batchRows';
import { useBatchSigning } from './useBatchSigning';

/**
 * Confirms a preview with one authentication prompt.
 *
 * Wallet rows are created before the prompt, because the signer needs them, and move nothing until
 * they are signed. The other rows start after it. Each review hash is an idempotency key.
 */
export function useBatchConfirmation(
  rowId: string | undefined,
  refetchPreview: () => unknown,
) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const { authenticateUser, authenticationError } = useAuthenticationPrompt();
  const { signRows, progressLabel } = useBatchSigning();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [confirmBatch] = useConfirmBatchMutation();

  async function confirmPreview(preview: BatchPreview) {
    const { id: batchId, walletReviewHash, accountReviewHash } = preview;
    const maxDebits = preview.fundingSources.map(({ asset, maxDebit }) => ({
      asset,
      amount: maxDebit,
    }));
    const promptMessage = t('batches.confirm', { count: preview.items.length });
    let hasCreatedTransactions = false;

    async function sendConfirmation(reviewHash: string) {
      const progress = await confirmBatch({
        batchId,
        batchConfirmation: { reviewHash, maxDebits, rowId },
      }).unwrap();
      hasCreatedTransactions = true;
      return progress;
    }

    async function startAccountRows() {
      if (accountReviewHash) {
        await sendConfirmation(accountReviewHash);
      }
    }

    try {
      if (walletReviewHash) {
        const transactions = listReviewedTransactions(
          preview,
          await sendConfirmation(walletReviewHash),
        );
        if (
          !(await signRows(transactions, {
            promptMessage,
            onAuthenticated: startAccountRows,
          }))
        ) {
          // The cancelled rows can be paid again, under a new hash.
          await refetchPreview();
          return;
        }
      } else if (await authenticateUser(promptMessage)) {
        await startAccountRows();
      } else {
        return;
      }
    } catch (error) {
      if (!hasCreatedTransactions && !isServerUnavailable(error)) {
        await refetchPreview();
        throw error;
      }
      // Some rows may have started. The progress screen shows which, and resumes the rest.
      snackbar.showMessage(getErrorMessage(error));
    }
    navigation.popTo('BatchProgress', { batchId });
  }

  return {
    confirmPreview: (preview: BatchPreview) =>
      runAction(() => confirmPreview(preview)),
    isConfirming: isRunning,
    progressLabel,
    errorMessage: errorMessage ?? authenticationError,
  };
}
