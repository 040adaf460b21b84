import { useForm } from 'react-hook-form';

import { CheckboxField, ConfirmationSheet } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAuthenticationPrompt } from '../../hooks/useAuthenticationPrompt';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import type { WalletKeyId } from '../../services/wallet/types';
import { useAppDispatch } from '../../store/hooks';
import { removeWallet } from '../../store/walletThunks';

interface WalletRemovalSheetProps {
  /** Null if this device does not hold the wallet's key. */
  keyId: WalletKeyId | null;
  onClose: () => void;
}

export function WalletRemovalSheet({
  keyId,
  onClose,
}: WalletRemovalSheetProps) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const dispatch = useAppDispatch();
  const { authenticateUser, authenticationError } = useAuthenticationPrompt();
  const form = useForm({ defaultValues: { hasBackup: false } });
  const { submitError, setSubmitError } = useSubmitError(form);

  async function confirmRemoval() {
    if (keyId && !(await authenticateUser(t('wallet.remove.prompt')))) {
      return;
    }
    await dispatch(removeWallet(keyId));
    onClose();
    snackbar.showMessage(t('wallet.remove.done'));
  }

  return (
    <ConfirmationSheet
      isVisible
      title={t('wallet.remove.title')}
      message={t(
        keyId ? 'wallet.remove.keyWarning' : 'wallet.remove.watchOnlyWarning',
      )}
      confirmLabel={t('wallet.remove.confirm')}
      isDestructive
      isLoading={form.formState.isSubmitting}
      errorMessage={submitError ?? authenticationError}
      onConfirm={form.handleSubmit(() =>
        confirmRemoval().catch(setSubmitError),
      )}
      onCancel={onClose}
    >
      {keyId && (
        <CheckboxField
          control={form.control}
          name="hasBackup"
          label={t('wallet.remove.consent')}
        />
      )}
    </ConfirmationSheet>
  );
}
