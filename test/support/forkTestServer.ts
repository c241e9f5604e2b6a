import { fork } from 'node:child_process';
import { once } from 'node:events';
import { DEFAULT_NOW, toInstant } from './testTime';

/** Runs the real server in a child process for one Jest file. Test phones share its clock. */
export function forkTestServer() {
  let child;
  const server = {
    url: '',
    nowMs: 0,
    async setNow(localDateTime: string) {
      child.send(localDateTime);
      await once(child, 'message');
      server.nowMs = Date.parse(toInstant(localDateTime));
    },
  };

  beforeAll(async () => {
    child = fork('test/support/testServerProcess.ts', { execArgv: ['--import', 'tsx'] });
    const [url] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
    if (typeof url !== 'string') throw new Error(`The test server exited with code ${url}`);
    server.url = url;
  });
  beforeEach(() => server.setNow(DEFAULT_NOW));
  afterAll(async () => {
    if (!child.connected) return;
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
