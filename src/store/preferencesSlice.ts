import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguagePreference } from '../services/i18n';
import type { Appearance } from '../styles/theme';

/** Settings of this device. They survive sign-out. */
export interface Preferences {
  appearance: Appearance;
  language: LanguagePreference;
  areBalancesHidden: boolean;
}

const initialState: Preferences = {
  appearance: 'system',
  language: 'system',
  areBalancesHidden: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...action.payload }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
