import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppSelector } from '../store/hooks';
import { useAppStateListener } from './useAppStateListener';

const LOCK_TIMEOUT_MS = 60_000;

/** If isEnabled, locks at launch and after LOCK_TIMEOUT_MS in the background. */
export function useAppLock(isEnabled: boolean) {
  const isRestoredSession = useAppSelector(
    (state) => state.session.origin === 'restored',
  );
  const [isLocked, setIsLocked] = useState(isEnabled && isRestoredSession);
  const [isInBackground, setIsInBackground] = useState(false);
  const backgroundedAt = useRef<number | null>(null);

  // The inactive state is ignored, because iOS also enters it for the biometric prompt.
  useAppStateListener((state) => {
    if (state === 'background') {
      backgroundedAt.current ??= Date.now();
      setIsInBackground(true);
    } else if (state === 'active' && backgroundedAt.current !== null) {
      const elapsedMs = Date.now() - backgroundedAt.current;
      backgroundedAt.current = null;
      setIsInBackground(false);
      // A negative duration means that the clock was set back.
      if (isEnabled && (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0)) {
        Keyboard.dismiss();
        setIsLocked(true);
      }
    }
  });

  return { isLocked, isInBackground, unlockApp: () => setIsLocked(false) };
}
