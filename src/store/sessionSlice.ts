import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionOrigin = 'restored' | 'signIn';
export type SessionEndReason = 'signOut' | 'expired';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  origin?: SessionOrigin;
  endReason?: SessionEndReason;
}

const initialState: SessionState = { status: 'restoring' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      action: PayloadAction<SessionOrigin>,
    ): SessionState => ({
      status: 'signedIn',
      origin: action.payload,
    }),
    sessionEnded: (
      _state,
      action: PayloadAction<SessionEndReason | undefined>,
    ): SessionState => ({
      status: 'signedOut',
      endReason: action.payload,
    }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
