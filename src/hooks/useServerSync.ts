import { useEffect, useRef } from 'react';

import { setNetworkConnected } from '../store/connectivitySlice';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import { applyServerEvent, refreshCache } from '../store/serverSync';
import { useAppStateListener } from './useAppStateListener';
import { useStoreDependencies } from './useStoreDependencies';

const INITIAL_PROBE_DELAY_MS = 2000;
const MAX_PROBE_DELAY_MS = 15_000;

function useSocketEvents(): void {
  const dispatch = useAppDispatch();
  const { services, httpClient, invalidationScheduler } =
    useStoreDependencies();

  useEffect(() => {
    const closeSocket = services.transport.connectSocket({
      getAccessToken: () => httpClient.getAccessToken(),
      refreshAccessToken: () => httpClient.refreshAccessToken(),
      // Events sent before the connection are lost.
      onConnect: () => void dispatch(refreshCache()),
      onEvent: (name, payload) => dispatch(applyServerEvent(name, payload)),
    });
    return () => {
      closeSocket();
      invalidationScheduler.clearTags();
    };
  }, [dispatch, services, httpClient, invalidationScheduler]);
}

function useNetworkState(): void {
  const store = useAppStore();
  const { network } = useStoreDependencies().services;

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        const wasConnected = store.getState().connectivity.isNetworkConnected;
        store.dispatch(setNetworkConnected(isConnected));
        if (isConnected && !wasConnected) {
          void store.dispatch(refreshCache());
        }
      }),
    [network, store],
  );
}

/** Retries with exponential backoff while the device has a network but the server does not answer. */
function useServerProbe(): void {
  const dispatch = useAppDispatch();
  const shouldProbe = useAppSelector(
    ({ connectivity }) =>
      connectivity.isNetworkConnected && !connectivity.isServerReachable,
  );
  const delayMs = useRef(INITIAL_PROBE_DELAY_MS);

  useEffect(() => {
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;

    function scheduleProbe() {
      timer = setTimeout(async () => {
        delayMs.current = Math.min(delayMs.current * 2, MAX_PROBE_DELAY_MS);
        await dispatch(refreshCache());
        if (!isStopped) {
          scheduleProbe();
        }
      }, delayMs.current);
    }

    if (shouldProbe) {
      scheduleProbe();
    } else {
      // The backoff outlasts a short recovery, because the refetch after it can fail again.
      timer = setTimeout(
        () => (delayMs.current = INITIAL_PROBE_DELAY_MS),
        MAX_PROBE_DELAY_MS,
      );
    }
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, shouldProbe]);
}

/** Ignores a return from the inactive state, which iOS enters for every biometric prompt. */
function useForegroundRefresh(): void {
  const dispatch = useAppDispatch();
  const wasInBackground = useRef(false);

  useAppStateListener((state) => {
    if (state === 'background') {
      wasInBackground.current = true;
    } else if (state === 'active' && wasInBackground.current) {
      wasInBackground.current = false;
      void dispatch(refreshCache());
    }
  });
}

/** Keeps the cache and the offline state current during a session. */
export function useServerSync(): void {
  useSocketEvents();
  useNetworkState();
  useServerProbe();
  useForegroundRefresh();
}
