import { selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';

/** True without a network, and after a failed request or a 5xx until the server answers again. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
