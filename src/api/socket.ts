import { computeRetryDelayMs, MAX_RETRY_DELAY_MS } from '../utils/backoff';
import { REQUEST_TIMEOUT_MS } from './client';
import { ApiError, type ErrorBody, NetworkError } from './errors';
import type { Transport } from './transport';

export interface SocketClient {
  /** Connects now, without waiting for the backoff delay. Does nothing when connected. */
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  /** Listens to a server event, or to `connect`. Returns the function that unsubscribes. */
  subscribe<Payload = unknown>(eventName: string, listener: (payload: Payload) => void): () => void;
  /** Resolves with the acknowledgement's data, or rejects with an ApiError or a NetworkError. */
  send<Data>(eventName: string, payload: unknown): Promise<Data>;
}

interface SocketClientOptions {
  url: string;
  token: string;
  createSocket: Transport['createSocket'];
  /** The server closed or refused the connection, as it does when the token is revoked. */
  onRefused(): void;
}

type Acknowledgement<Data> = { data: Data; error?: undefined } | { error: ErrorBody };

export function createSocketClient({
  url,
  token,
  createSocket,
  onRefused,
}: SocketClientOptions): SocketClient {
  const socket = createSocket(url, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    ackTimeout: REQUEST_TIMEOUT_MS,
  });
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost connection by itself, but not one that the server ended.
  function retryIfRefused(): void {
    if (socket.active) {
      return;
    }
    retryTimer = setTimeout(() => socket.connect(), computeRetryDelayMs(retryCount++));
    onRefused();
  }

  function disconnect(): void {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  socket.on('connect', () => {
    retryCount = 0;
  });
  socket.on('connect_error', retryIfRefused);
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      retryIfRefused();
    }
  });

  return {
    connect() {
      if (!socket.connected) {
        disconnect();
        socket.connect();
      }
    },
    disconnect,
    isConnected: () => socket.connected,
    subscribe<Payload>(eventName: string, listener: (payload: Payload) => void) {
      const handleEvent = (payload: unknown): void => listener(payload as Payload);
      socket.on(eventName, handleEvent);
      return () => {
        socket.off(eventName, handleEvent);
      };
    },
    async send<Data>(eventName: string, payload: unknown) {
      if (!socket.connected) {
        throw new NetworkError(`cannot send ${eventName}: the socket is disconnected`);
      }
      const acknowledgement = (await socket
        .emitWithAck(eventName, payload)
        .catch((cause: unknown) => {
          throw new NetworkError(`${eventName} was not acknowledged`, { cause });
        })) as Acknowledgement<Data>;
      if (acknowledgement.error) {
        throw new ApiError(acknowledgement.error);
      }
      return acknowledgement.data;
    },
  };
}
