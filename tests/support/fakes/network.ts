import type { NetworkService } from '../../../src/services/network';
import { createEmitter } from '../../../src/utils/emitter';

export class FakeNetworkService implements NetworkService {
  isConnected = true;
  private readonly changes = createEmitter<boolean>();

  onConnectionChange = (handler: (isConnected: boolean) => void) => {
    handler(this.isConnected);
    return this.changes.subscribe(handler);
  };

  /** Notifies subscribers. File transfers fail while disconnected; `fetch` is not affected. */
  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}
