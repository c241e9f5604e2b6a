import { once } from 'node:events';
import { createServer } from 'node:net';

export async function getFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const address = server.address();
  await once(server.close(), 'close');
  if (address === null || typeof address === 'string') throw new Error('The probe server has no TCP address');
  return address.port;
}
