import { useSyncExternalStore } from 'react';

import { BottomSheet, Button } from '../../src/components/common';
import type {
  AuthenticationResult,
  LocalAuthentication,
} from '../../src/types/services';
import { createObservable } from './createObservable';

interface Prompt {
  message: string;
  resolve(result: AuthenticationResult): void;
}

const currentPrompt = createObservable<Prompt | null>(null);

export const fakeAuthentication: LocalAuthentication = {
  hasBiometrics: async () => true,
  authenticate: (message) =>
    new Promise((resolve) => {
      currentPrompt.getValue()?.resolve('cancelled');
      currentPrompt.setValue({ message, resolve });
    }),
};

function closePrompt(result: AuthenticationResult) {
  currentPrompt.getValue()?.resolve(result);
  currentPrompt.setValue(null);
}

export function FakeAuthenticationPrompt() {
  const prompt = useSyncExternalStore(
    currentPrompt.subscribe,
    currentPrompt.getValue,
  );
  if (!prompt) {
    return null;
  }
  return (
    <BottomSheet
      isVisible
      title={`Simulated biometrics: ${prompt.message}`}
      onClose={() => closePrompt('cancelled')}
    >
      <Button
        label="Approve"
        icon="finger-print"
        onPress={() => closePrompt('success')}
      />
      <Button
        label="Refuse"
        variant="secondary"
        onPress={() => closePrompt('cancelled')}
      />
    </BottomSheet>
  );
}
