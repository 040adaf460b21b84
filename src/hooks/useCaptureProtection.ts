import { useEffect, useId, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Blocks screenshots while the component is mounted. Returns true once the protection is active. */
export function useCaptureProtection(): boolean {
  const { screenCapture } = useServices();
  const key = useId();
  const [isProtected, setIsProtected] = useState(false);

  useEffect(() => {
    void screenCapture.preventCapture(key).then(() => setIsProtected(true));
    return () => void screenCapture.allowCapture(key);
  }, [screenCapture, key]);

  return isProtected;
}
