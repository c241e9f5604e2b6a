import { CheckReport } from '../../../bench/reliability/CheckReport';
import { createRandom } from '../../../bench/reliability/createRandom';
import { SimulatedPhone } from '../../../bench/reliability/sync/SimulatedPhone';
import type { TestServer } from '../../support/startTestServer';

/** The app's services without screens, on the server's clock. */
export function createPhone({ url, dependencies }: TestServer, credentials?: { email: string; password: string }) {
  return new SimulatedPhone({
    serverUrl: url,
    credentials,
    getNowMs: () => dependencies.getNow().getTime(),
    random: createRandom('phone'),
    report: new CheckReport(),
  });
}
