import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Binds and releases `port`, and returns it. 0 selects a free port. Rejects when it is in use. */
export async function probePort(port: number): Promise<number> {
  const listener = createServer().listen(port);
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}
