import { useEffect, useEffectEvent } from 'react';

import { Button, Notice } from '../../components/common';
import { BrandedScreen } from '../../components/session/BrandedScreen';
import { SignOutButton } from '../../components/session/SignOutButton';
import { useAuthenticationPrompt } from '../../hooks/useAuthenticationPrompt';
import { useTranslation } from '../../hooks/useTranslation';

interface LockScreenProps {
  onUnlock(): void;
}

export function LockScreen({ onUnlock }: LockScreenProps) {
  const { t } = useTranslation();
  const { authenticateUser, authenticationError } = useAuthenticationPrompt();

  async function requestUnlock() {
    if (await authenticateUser(t('auth.lock.prompt'))) {
      onUnlock();
    }
  }

  const requestUnlockOnMount = useEffectEvent(requestUnlock);
  useEffect(() => {
    void requestUnlockOnMount();
  }, []);

  return (
    <BrandedScreen
      title={t('auth.lock.title')}
      subtitle={t('auth.lock.hint')}
      footer={
        <>
          <Button
            label={t('auth.lock.unlock')}
            icon="finger-print"
            onPress={requestUnlock}
          />
          <SignOutButton />
        </>
      }
    >
      <Notice tone="error" message={authenticationError} />
    </BrandedScreen>
  );
}
