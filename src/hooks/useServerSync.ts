import { useEffect } from 'react';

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

  useEffect(() => {
    if (!shouldProbe) {
      return;
    }
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;

    function scheduleProbe(delayMs: number) {
      timer = setTimeout(async () => {
        await dispatch(refreshCache());
        if (!isStopped) {
          scheduleProbe(Math.min(delayMs * 2, MAX_PROBE_DELAY_MS));
        }
      }, delayMs);
    }

    scheduleProbe(INITIAL_PROBE_DELAY_MS);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, shouldProbe]);
}

/** Keeps the cache and the offline state current during a session. */
export function useServerSync(): void {
  const dispatch = useAppDispatch();
  useSocketEvents();
  useNetworkState();
  useServerProbe();
  useAppStateListener((state) => {
    if (state === 'active') {
      void dispatch(refreshCache());
    }
  });
}
