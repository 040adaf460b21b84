import type { StoreDependencies } from '../store/dependencies';
import { useAppDispatch } from '../store/hooks';

export function useStoreDependencies(): StoreDependencies {
  const dispatch = useAppDispatch();
  return dispatch((_dispatch, _getState, dependencies) => dependencies);
}
