import { useEffect, useId, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * Blocks screenshots while the component is mounted. Returns true once the attempt has finished.
 *
 * iOS has no public API for this, so the attempt can fail. A recovery phrase must stay exportable then.
 */
export function useCaptureProtection(): boolean {
  const { screenCapture } = useServices();
  const key = useId();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void screenCapture
      .preventCapture(key)
      .catch(() => undefined)
      .then(() => setIsReady(true));
    return () => void screenCapture.allowCapture(key);
  }, [screenCapture, key]);

  return isReady;
}
