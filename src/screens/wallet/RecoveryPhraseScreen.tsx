import { useState } from 'react';

import { Button, Notice, Screen } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAuthenticationMessage } from '../../hooks/useAuthenticationMessage';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { PhraseAdvice } from './PhraseAdvice';
import { PhraseGrid } from './PhraseGrid';

/** Needs neither a session nor a network. */
export function RecoveryPhraseScreen({
  route,
}: RootScreenProps<'RecoveryPhrase'>) {
  const { t } = useTranslation();
  const { walletSigner } = useServices();
  const getAuthenticationMessage = useAuthenticationMessage();
  const { runAction, isRunning, errorMessage, setErrorMessage } =
    useAsyncAction();
  const [phrase, setPhrase] = useState<string | null>(null);

  useAppStateListener((state) => {
    if (state === 'background') {
      setPhrase(null);
    }
  });

  async function revealPhrase() {
    const result = await walletSigner.exportPhrase(
      route.params,
      t('wallet.phrase.prompt'),
    );
    if (result.status === 'exported') {
      setPhrase(result.phrase);
    } else {
      setErrorMessage(getAuthenticationMessage(result.reason));
    }
  }

  if (phrase !== null) {
    return (
      <Screen
        title={t('wallet.phrase.title')}
        footer={
          <Button
            label={t('wallet.phrase.hide')}
            variant="secondary"
            onPress={() => setPhrase(null)}
          />
        }
      >
        <PhraseGrid phrase={phrase} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('wallet.phrase.title')}
      footer={
        <Button
          label={t('wallet.phrase.reveal')}
          icon="finger-print"
          isLoading={isRunning}
          onPress={() => runAction(revealPhrase)}
        />
      }
    >
      <Notice tone="error" message={errorMessage} />
      <PhraseAdvice />
    </Screen>
  );
}
