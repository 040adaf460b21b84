import { useState } from 'react';

import {
  Button,
  DiscardChangesGuard,
  Notice,
  Screen,
  StepDots,
} from '../../components/common';
import { PageHeading } from '../../components/session/PageHeading';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCaptureProtection } from '../../hooks/useCaptureProtection';
import { useTranslation } from '../../hooks/useTranslation';
import { generatePhrase } from '../../services/wallet/recoveryPhrase';
import { PhraseAdvice } from './PhraseAdvice';
import { PhraseCheckPage } from './PhraseCheckPage';
import { PhraseGrid } from './PhraseGrid';

const PAGE_COUNT = 3;

/** The pages share one route, because the phrase must not enter the navigation state. */
export function WalletCreateScreen() {
  const { t } = useTranslation();
  const { runAction, errorMessage } = useAsyncAction();
  const [phrase, setPhrase] = useState<string | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  useCaptureProtection();

  if (phrase === null) {
    return (
      <Screen
        title={t('wallet.create.title')}
        footer={
          <Button
            label={t('wallet.phrase.reveal')}
            onPress={() => runAction(() => generatePhrase().then(setPhrase))}
          />
        }
      >
        <StepDots stepCount={PAGE_COUNT} currentIndex={0} />
        <PageHeading
          title={t('wallet.create.introTitle')}
          subtitle={t('wallet.create.introHint')}
        />
        <PhraseAdvice />
        <Notice tone="error" message={errorMessage} />
      </Screen>
    );
  }
  if (isChecking) {
    return (
      <PhraseCheckPage
        phrase={phrase}
        stepIndicator={<StepDots stepCount={PAGE_COUNT} currentIndex={2} />}
        onBack={() => setIsChecking(false)}
      />
    );
  }
  return (
    // The key resets the scroll position of the first page.
    <Screen
      key="phrase"
      title={t('wallet.create.title')}
      footer={
        <Button
          label={t('wallet.create.phraseSaved')}
          onPress={() => setIsChecking(true)}
        />
      }
    >
      <StepDots stepCount={PAGE_COUNT} currentIndex={1} />
      <PageHeading
        title={t('wallet.create.phraseTitle')}
        subtitle={t('wallet.create.phraseHint')}
      />
      <PhraseGrid phrase={phrase} />
      <DiscardChangesGuard hasChanges />
    </Screen>
  );
}
