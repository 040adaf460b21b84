import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { type Preferences, updatePreferences } from '../store/preferencesSlice';

export function usePreferences(): Preferences {
  return useAppSelector((state) => state.preferences);
}

export function useUpdatePreferences(): (
  changes: Partial<Preferences>,
) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (changes) => void dispatch(updatePreferences(changes)),
    [dispatch],
  );
}
