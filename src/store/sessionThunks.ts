import type { Tokens } from '../services/tokenStorage';
import { baseApi } from './api/baseApi';
import { setServerReachable } from './connectivitySlice';
import type { AppThunk } from './createAppStore';
import {
  sessionEnded,
  type SessionEndReason,
  sessionStarted,
} from './sessionSlice';

const SIGN_OUT_REQUEST = { method: 'POST', url: '/auth/signout' };

function clearUserState(reason?: SessionEndReason): AppThunk<Promise<void>> {
  return async (
    dispatch,
    _getState,
    { deviceConfirmation, flushPersistedState, services },
  ) => {
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
    deviceConfirmation.resolveRequests(false);
    try {
      await flushPersistedState();
    } finally {
      services.sharing.deleteCachedFiles();
    }
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    if (await httpClient.restoreSession()) {
      dispatch(sessionStarted('restored'));
    } else {
      // The app may have stopped between deleting the tokens and clearing the cache.
      await dispatch(clearUserState());
    }
  };
}

export function startSession(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    await httpClient.startSession(tokens);
    dispatch(setServerReachable(true));
    dispatch(sessionStarted('signIn'));
  };
}

/** Works offline: revoking the session on the server is attempted, not awaited. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    await Promise.all([
      httpClient.endSession(
        reason === 'signOut' ? SIGN_OUT_REQUEST : undefined,
      ),
      dispatch(clearUserState(reason)),
    ]);
  };
}
