import { useForm, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import {
  AppText,
  Button,
  Card,
  DiscardChangesGuard,
  Notice,
  Screen,
  TextField,
} from '../../components/common';
import { useCaptureProtection } from '../../hooks/useCaptureProtection';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import {
  findPhraseError,
  normalizePhrase,
  splitPhrase,
} from '../../services/wallet/recoveryPhrase';
import { shortenAddress } from '../../utils/identifiers';
import { useConnectWallet } from './useConnectWallet';

/** Android keyboards learn typed words unless the field is a password. */
const KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/** Imports a wallet or, if the user already has one, restores its key. */
export function WalletImportScreen() {
  const { t } = useTranslation();
  const { wallet } = useWalletAccess();
  const connectWallet = useConnectWallet();
  const form = useForm({ defaultValues: { phrase: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const { submitError, setSubmitError } = useSubmitError(form);
  const wordCount = splitPhrase(
    useWatch({ control: form.control, name: 'phrase' }),
  ).length;
  useCaptureProtection();

  function validatePhrase(text: string) {
    const error = findPhraseError(text);
    return error ? t(`wallet.import.errors.${error.code}`, error) : undefined;
  }

  const submitForm = form.handleSubmit(({ phrase }) =>
    connectWallet(normalizePhrase(phrase), wallet?.address).catch(
      setSubmitError,
    ),
  );

  return (
    <Screen
      title={t(wallet ? 'wallet.import.restoreTitle' : 'wallet.import.title')}
      footer={
        <Button
          label={t(wallet ? 'wallet.import.restore' : 'wallet.import.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {wallet && (
        <AppText tone="textSecondary">
          {t('wallet.import.restoreHint', {
            address: shortenAddress(wallet.address),
          })}
        </AppText>
      )}
      <Card>
        <TextField
          control={form.control}
          name="phrase"
          label={t('wallet.phrase.title')}
          hint={
            wordCount === 0
              ? t('wallet.import.phraseHint')
              : t('wallet.import.wordCount', { count: wordCount })
          }
          rules={{ validate: validatePhrase }}
          multiline
          keyboardType={KEYBOARD_TYPE}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
        />
      </Card>
      <Notice tone="error" message={submitError} />
      <Notice
        icon="lock-closed-outline"
        message={t(
          isSubmitting ? 'wallet.connecting' : 'wallet.import.privacy',
        )}
      />
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
