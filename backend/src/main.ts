import { createApp } from './createApp';
import { createDependencies } from './dependencies';
import { runEntryPoint } from './runEntryPoint';
import { parseSettings } from './settings';
import { startServer, stopOnSignal } from './startServer';

runEntryPoint(async () => {
  const dependencies = createDependencies(parseSettings(process.env));
  stopOnSignal(await startServer(dependencies, createApp(dependencies)));
});
