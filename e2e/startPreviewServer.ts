import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export type PreviewServer = {
  url: string;
  close: () => void;
};

/** Serves the output of `npm run export:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer(sirv('dist/preview')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/`, close: () => server.close() };
}
