import { EventEmitter } from 'node:events';

import type { SocketConnection } from '../../src/api/transport';

interface SocketPeer {
  isReachable(): boolean;
  acknowledgeEvent(eventName: string, payload: unknown): Promise<unknown>;
}

/** The client end of a socket. `emit` delivers an event as if the server had sent it. */
export class FakeSocket extends EventEmitter implements SocketConnection {
  connected = false;
  active = false;

  constructor(private readonly peer: SocketPeer) {
    super();
    this.setMaxListeners(0);
  }

  connect() {
    this.active = true;
    this.connected = this.peer.isReachable();
    if (this.connected) {
      this.emit('connect');
    }
  }

  disconnect(reason = 'io client disconnect') {
    this.active = false;
    this.connected = false;
    this.emit('disconnect', reason);
  }

  emitWithAck(eventName: string, payload: unknown) {
    return this.peer.acknowledgeEvent(eventName, payload);
  }
}
