import { useRef, useState } from 'react';

import { useErrorMessage } from './useErrorMessage';

/** Runs one action at a time, and turns its rejection into `errorMessage`. */
export function useAsyncAction() {
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // A second tap can arrive before isRunning has disabled the button.
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, errorMessage, setErrorMessage };
}
