import { useCurrentUser } from './useCurrentUser';
import { useStoreDependencies } from './useStoreDependencies';

/**
 * Returns a function that resolves to true once this device is confirmed, or to false if the user declines.
 *
 * A request that fails with device_not_verified opens the same screen by itself. Call this first where that would be
 * too late, such as before a quote starts to expire.
 */
export function useDeviceConfirmation(): () => Promise<boolean> {
  const { isDeviceVerified } = useCurrentUser();
  const { deviceConfirmation } = useStoreDependencies();
  return async () =>
    isDeviceVerified || deviceConfirmation.requestConfirmation();
}
