import type { Transport } from '../../../src/api/transport';
import { buildErrorResponse } from '../fakeServer';
import { FakeSocket } from '../fakeSocket';

export type Fault =
  'none' | 'lostRequest' | 'lostResponse' | 'duplicate' | 'serverError' | 'unauthorized';

interface HeldWrite {
  request: Request;
  resolve(response: Response): void;
  reject(error: Error): void;
}

/** Lets reads through, and holds each write until the test decides its fate. */
export class FaultyNetwork implements Transport {
  readonly heldWrites: HeldWrite[] = [];

  constructor(private readonly forward: Transport['fetch']) {}

  fetch = (request: Request) =>
    request.method === 'GET'
      ? this.forward(request)
      : new Promise<Response>((resolve, reject) =>
          this.heldWrites.push({ request, resolve, reject }),
        );

  createSocket = () => new FakeSocket({ isReachable: () => false });

  async releaseWrite(index: number, fault: Fault) {
    const [{ request, resolve, reject }] = this.heldWrites.splice(index, 1);
    if (fault === 'lostResponse' || fault === 'duplicate') {
      await this.forward(request.clone());
    }
    if (fault === 'lostRequest' || fault === 'lostResponse') {
      reject(new TypeError('Network request failed'));
    } else if (fault === 'serverError') {
      resolve(buildErrorResponse(500, 'internal'));
    } else if (fault === 'unauthorized') {
      resolve(buildErrorResponse(401, 'unauthenticated'));
    } else {
      resolve(await this.forward(request));
    }
  }
}
