import { beforeEach, expect, it } from 'vitest';
import { clockIn, createCompany } from '../support/fixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
let company, owner, ratesPath;
beforeEach(async () => {
  company = await createCompany(server, { worker: { hourlyRateCents: null } });
  ({ owner } = company);
  ratesPath = `/users/${company.worker.id}/pay-rates`;
});

const addRate = (hourlyRateCents, effectiveFrom) => owner.post(ratesPath, { hourlyRateCents, effectiveFrom });

it('reports the date of an open entry without a rate as the first unpriced date', async () => {
  await clockIn(company, '2027-01-07 22:00');

  expect(await owner.get(ratesPath)).toMatchObject({ firstUnpricedDate: '2027-01-07' });
});

it('reports no unpriced date once a rate covers the open entry', async () => {
  await clockIn(company, '2027-01-07 22:00');

  await addRate(2000, '2027-01-07');

  expect(await owner.get(ratesPath)).toMatchObject({ firstUnpricedDate: null });
});

it('replaces a rate with a new one of the same date', async () => {
  await addRate(2000, '2027-01-04');

  await addRate(2100, '2027-01-04');

  expect((await owner.get(ratesPath)).items).toMatchObject([{ hourlyRateCents: 2100 }]);
});

it("refuses to move a rate onto another rate's date", async () => {
  await addRate(2000, '2027-01-04');
  const { id } = await addRate(2400, '2027-01-06');

  await expect(owner.patch(`/pay-rates/${id}`, { effectiveFrom: '2027-01-04' })).rejects.toMatchObject({
    code: 'pay_rate_date_taken',
  });
});
