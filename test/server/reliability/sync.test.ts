import { expect, it } from 'vitest';
import { runSyncCheck } from '../../../bench/reliability/sync/runSyncCheck';

it('stores each confirmed action once, or shows it on the phone with a reason, under random faults', async () => {
  const report = await runSyncCheck(200, '1');

  expect(report.violations).toEqual([]);
}, 180_000);
