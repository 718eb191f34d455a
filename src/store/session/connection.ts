import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ApiClient, createApiClient } from '../../api/client';
import { hasStatus, NetworkError } from '../../api/errors';
import { createSocketClient, type SocketClient } from '../../api/socket';
import { createTransferClient, type TransferClient } from '../../api/transfers';
import type { Transport } from '../../api/transport';
import type { Services } from '../../services';
import { createEmitter } from '../../utils/emitter';
import { createThrottle } from '../../utils/timing';

export const PROBE_INTERVAL_MS = 10_000;
export const FULL_RESYNC_INTERVAL_MS = 5 * 60_000;

/** The clients of one session. They hold its token, so they can never act for another user. */
export interface Connection {
  api: ApiClient;
  transfers: TransferClient;
  socket: SocketClient;
  connectivity: StoreApi<{ isOnline: boolean }>;
  /**
   * Calls `listener` whenever events may have been missed: at start, on foreground, when the server
   * is reachable again, on socket connect and on `sync:required`.
   */
  onResync(listener: () => void): () => void;
  /**
   * Like `onResync`, for costly reloads. It skips a foreground soon after the last one if the socket
   * stayed connected, as after each photo taken with the system camera.
   */
  onFullResync(listener: () => void): () => void;
  resync(): void;
  /** Returns the function that closes the connection. */
  open(): () => void;
}

export interface ConnectionOptions {
  services: Services;
  transport: Transport;
  token: string;
  downloadDirectory: string;
  getLanguage(): string;
  onUnauthorized(): void;
}

export function createConnection({
  services,
  transport,
  token,
  downloadDirectory,
  getLanguage,
  onUnauthorized,
}: ConnectionOptions): Connection {
  const baseUrl = services.configuration.serverUrl;
  const connectivity = createStore(() => ({ isOnline: true }));
  const resyncs = createEmitter();
  const fullResyncs = createEmitter();
  // The connection can return without any network event, so a failed request starts a probe.
  const probe = createThrottle(async () => {
    if (await verifySession()) {
      reconnect();
    }
  }, PROBE_INTERVAL_MS);
  let isOpen = false;
  let lastFullResyncAt = 0;

  const getHeaders = (): Record<string, string> => ({
    Authorization: `Bearer ${token}`,
    'Accept-Language': getLanguage(),
  });
  const api = createApiClient({ baseUrl, fetch: transport.fetch, getHeaders, onSettled });
  const socket = createSocketClient({
    url: baseUrl,
    token,
    createSocket: transport.createSocket,
    onRefused: verifySession,
  });

  function onSettled(error?: Error): void {
    if (!isOpen) {
      return;
    }
    connectivity.setState({ isOnline: !(error instanceof NetworkError) });
    if (error instanceof NetworkError) {
      probe.schedule();
    } else if (hasStatus(error, 401)) {
      onUnauthorized();
    }
  }

  /** `onSettled` acts on a failure. */
  function verifySession(): Promise<boolean> {
    return api.get('/me').then(
      () => true,
      () => false,
    );
  }

  function resync(): void {
    probe.cancel();
    lastFullResyncAt = Date.now();
    resyncs.emit();
    fullResyncs.emit();
  }

  function reconnect(): void {
    if (isOpen) {
      socket.connect();
      resync();
    }
  }

  function handleForeground(): void {
    if (socket.isConnected() && Date.now() - lastFullResyncAt < FULL_RESYNC_INTERVAL_MS) {
      resyncs.emit();
    } else {
      reconnect();
    }
  }

  function open(): () => void {
    isOpen = true;
    let wasConnected = true;
    const unsubscribeFromNetwork = services.network.onConnectionChange((isConnected) => {
      if (!isConnected) {
        connectivity.setState({ isOnline: false });
      } else if (!wasConnected) {
        reconnect();
      }
      wasConnected = isConnected;
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleForeground();
      }
    });
    reconnect();
    return () => {
      isOpen = false;
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      probe.cancel();
      socket.disconnect();
    };
  }

  socket.subscribe('connect', resync);
  socket.subscribe('sync:required', resync);

  return {
    api,
    transfers: createTransferClient({
      baseUrl,
      files: services.files,
      downloadDirectory,
      getHeaders,
      onUnauthorized,
    }),
    socket,
    connectivity,
    onResync: resyncs.subscribe,
    onFullResync: fullResyncs.subscribe,
    resync,
    open,
  };
}
