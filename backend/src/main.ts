import { createApp } from './createApp';
import { createDependencies } from './dependencies';
import { runEntryPoint } from './runEntryPoint';
import { parseSettings } from './settings';
import { startServer, stopOnSignal } from './startServer';

runEntryPoint(async () => {
  const dependencies = createDependencies(parseSettings(process.env));
  // graphile-worker does not await the query that records a job's result, so a database outage would end the process.
  process.on('unhandledRejection', (error) => dependencies.logger.error({ err: error }, 'Unhandled rejection'));
  stopOnSignal(await startServer(dependencies, createApp(dependencies)));
});
