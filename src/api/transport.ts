import { io, type ManagerOptions, type SocketOptions } from 'socket.io-client';

/** The part of a Socket.IO client socket that the app uses. */
export interface SocketConnection {
  readonly connected: boolean;
  /** Whether Socket.IO will reconnect by itself. */
  readonly active: boolean;
  connect(): unknown;
  disconnect(): unknown;
  on(eventName: string, listener: (payload: unknown) => void): unknown;
  off(eventName: string, listener: (payload: unknown) => void): unknown;
  emitWithAck(eventName: string, payload: unknown): Promise<unknown>;
}

/** How requests and events reach the server. Tests pass their own to simulate network faults. */
export interface Transport {
  fetch(request: Request): Promise<Response>;
  createSocket(url: string, options: Partial<ManagerOptions & SocketOptions>): SocketConnection;
}

export const networkTransport: Transport = {
  fetch: (request) => fetch(request),
  createSocket: (url, options) => io(url, options),
};
