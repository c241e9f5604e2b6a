import { startTestServer } from './startTestServer';

// The child process of `forkTestServer`.

const server = await startTestServer();
process.on('message', (localDateTime) => {
  server.setNow(String(localDateTime));
  process.send?.('done');
});
process.on('disconnect', () => void server.stop().then(() => process.exit(0)));
process.send?.(server.url);
