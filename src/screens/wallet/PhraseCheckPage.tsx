import { type ReactNode, useState } from 'react';

import {
  Button,
  DiscardChangesGuard,
  Notice,
  Screen,
} from '../../components/common';
import { PageHeading } from '../../components/session/PageHeading';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslation } from '../../hooks/useTranslation';
import { PhraseQuestionCard } from './PhraseQuestionCard';
import { createPhraseQuestions } from './phraseQuestions';
import { useConnectWallet } from './useConnectWallet';

interface PhraseCheckPageProps {
  phrase: string;
  stepIndicator: ReactNode;
  onBack: () => void;
}

export function PhraseCheckPage({
  phrase,
  stepIndicator,
  onBack,
}: PhraseCheckPageProps) {
  const { t } = useTranslation();
  const connectWallet = useConnectWallet();
  const { runAction, isRunning, errorMessage, setErrorMessage } =
    useAsyncAction();
  const [questions] = useState(() => createPhraseQuestions(phrase));
  const [answers, setAnswers] = useState<Record<number, string>>({});

  function selectWord(position: number, word: string) {
    setAnswers({ ...answers, [position]: word });
    setErrorMessage(undefined);
  }

  function submitAnswers() {
    if (
      questions.every(
        ({ position, expectedWord }) => answers[position] === expectedWord,
      )
    ) {
      void runAction(() => connectWallet(phrase));
    } else {
      setErrorMessage(t('wallet.create.checkFailed'));
    }
  }

  return (
    <Screen
      title={t('wallet.create.title')}
      hasBackButton={!isRunning}
      onBack={onBack}
      footer={
        <>
          <Notice tone="error" message={errorMessage} />
          {isRunning && (
            <Notice
              icon="lock-closed-outline"
              message={t('wallet.connecting')}
            />
          )}
          <Button
            label={t('wallet.create.submit')}
            isLoading={isRunning}
            disabledReason={
              questions.every(({ position }) => position in answers)
                ? null
                : t('wallet.create.checkIncomplete')
            }
            onPress={submitAnswers}
          />
        </>
      }
    >
      {stepIndicator}
      <PageHeading
        title={t('wallet.create.checkTitle')}
        subtitle={t('wallet.create.checkHint')}
      />
      {questions.map((question) => (
        <PhraseQuestionCard
          key={question.position}
          question={question}
          selectedWord={answers[question.position]}
          onSelect={(word) => selectWord(question.position, word)}
        />
      ))}
      <DiscardChangesGuard hasChanges={!isRunning} />
    </Screen>
  );
}
