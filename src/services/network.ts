/** The device's network connection. A connection does not imply that the server is reachable. */
export interface NetworkService {
  /** Calls `handler` with the current state, then on each change. Returns an unsubscribe function. */
  onConnectionChange(handler: (isConnected: boolean) => void): () => void;
}
