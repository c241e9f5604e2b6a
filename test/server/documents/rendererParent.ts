import { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { createDocumentRenderer } from '@finish-tally/backend/external/DocumentRenderer';
import { createPdfDocument } from './createPdfDocument';

// Renders one PDF, sends the worker's process id to the test, and waits to be killed.
const workers: ChildProcess[] = [];
subscribe('child_process', (message) => {
  if (message instanceof Object && 'process' in message && message.process instanceof ChildProcess) {
    workers.push(message.process);
  }
});
await createDocumentRenderer().renderPdf(createPdfDocument([]));
process.send?.(workers.filter((worker) => worker.connected).map((worker) => worker.pid));
