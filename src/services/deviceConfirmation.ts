import type { Unsubscribe } from '../types/services';

/** Connects the requests that wait for a device confirmation to the screen that collects the emailed code. */
export function createDeviceConfirmation() {
  const resolvers: ((isConfirmed: boolean) => void)[] = [];
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  return {
    /** Opens the confirmation screen. Resolves to false if the user closes it. */
    requestConfirmation: () =>
      new Promise<boolean>((resolve) => {
        resolvers.push(resolve);
        notifyListeners();
      }),
    resolveRequests: (isConfirmed: boolean) => {
      resolvers.splice(0).forEach((resolve) => resolve(isConfirmed));
      notifyListeners();
    },
    hasPendingRequests: () => resolvers.length > 0,
    subscribe: (listener: () => void): Unsubscribe => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type DeviceConfirmation = ReturnType<typeof createDeviceConfirmation>;
