import { afterEach, beforeEach, expect, it } from 'vitest';
import { interruptService, killServer } from '../../../bench/reliability/crashes/faults';
import { runCrashCheck } from '../../../bench/reliability/crashes/runCrashCheck';
import { SOURCE_SERVER_ARGUMENTS, startDeployment } from '../../../bench/reliability/crashes/startDeployment';
import { mailChangeOrder } from '../../../bench/reliability/crashes/workload';
import { createCrew } from '../../../bench/reliability/createCrew';
import { waitForMail } from '../../support/setUpTestServer';
import { createThrowawayDatabase } from '../../support/startTestServer';

let deployment;

beforeEach(async () => {
  deployment = await startDeployment(await createThrowawayDatabase(), SOURCE_SERVER_ARGUMENTS);
});
afterEach(() => deployment.stop());

/** Starts a server, and resolves while its mail job waits for the SMTP greeting. */
async function startStalledMailJob() {
  const server = await deployment.startServer();
  const crew = await createCrew(server.url);
  const [, recipient] = await Promise.all([deployment.smtpProxy.stallNextConnection(), mailChangeOrder(crew)]);
  return { server, recipient };
}

it('loses no acknowledged write, and resumes jobs and pushes, after each kind of fault', async () => {
  const report = await runCrashCheck(deployment, ['media outage', 'server kill', 'SMTP outage', 'database outage']);

  expect(report.violations).toEqual([]);
}, 240_000);

it('runs the job of a killed process again after the restart', async () => {
  const { server, recipient } = await startStalledMailJob();

  await killServer(deployment, server);

  expect(await waitForMail(deployment, recipient)).toMatchObject({ recipients: [recipient] });
});

it('retries a job that failed while the database was unreachable', async () => {
  const { recipient } = await startStalledMailJob();

  await Promise.all([interruptService(deployment.databaseProxy, 500), interruptService(deployment.smtpProxy, 500)]);

  expect(await waitForMail(deployment, recipient)).toMatchObject({ recipients: [recipient] });
});
