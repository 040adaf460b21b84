import { useState } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { useWalletSigning } from '../../hooks/useWalletSigning';
import type { ReviewedTransaction } from '../../services/wallet/reviewedTransaction';
import type { SigningOptions } from '../../store/signingThunks';

/** Signs a batch's wallet rows with one prompt, and reports the progress as text. */
export function useBatchSigning() {
  const { t } = useTranslation();
  const { signTransactions } = useWalletSigning();
  const [progressLabel, setProgressLabel] = useState<string>();

  /** Resolves to false if the user refuses, which cancels transactions. */
  async function signRows(
    transactions: ReviewedTransaction[],
    options: SigningOptions,
  ): Promise<boolean> {
    const outcome = await signTransactions(transactions, {
      ...options,
      onProgress: (count, total) =>
        setProgressLabel(t('batches.signingProgress', { count, total })),
    }).finally(() => setProgressLabel(undefined));
    return outcome.status === 'signed';
  }

  return { signRows, progressLabel };
}
