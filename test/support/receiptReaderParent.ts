import { createReceiptReader } from '@finish-tally/backend/external/ReceiptReader';
import { waitForChildProcess } from './childProcesses';
import { drawReceipt } from './drawReceipt';

// Reads one receipt, sends the worker's process id to the test, and waits to be killed.
const image = await drawReceipt(['TOTAL 84.37']);
const [worker] = await Promise.all([waitForChildProcess(), createReceiptReader().readReceipt(image, [])]);
process.channel?.ref();
process.send?.(worker.pid);
