import { useOutgoingDisabledReason } from './useOutgoingDisabledReason';
import { useWalletAccess } from './useWalletAccess';

/** Returns why an action that needs a signature is disabled, or null if it is enabled. */
export function useSigningDisabledReason(): string | null {
  const outgoingDisabledReason = useOutgoingDisabledReason();
  const { signingBlocker } = useWalletAccess();
  return outgoingDisabledReason ?? signingBlocker;
}
