import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { addEntry, createCompany } from '../support/fixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
let company, owner;
beforeEach(async () => {
  company = await createCompany(server, { project: { contractBaseCents: 100_000 } });
  owner = company.owner;
  await addEntry(company, '2027-01-04 07:00', '17:00');
});
const getProject = () => owner.get(`/projects/${company.project.id}`);

describe('before the first pay statement', () => {
  it('a new overtime rule reprices past hours', async () => {
    await owner.patch('/company', { overtimeRule: 'california' });

    expect((await getProject()).laborCostCents).toBe(22_000);
  });

  it('a new time zone moves the end of the trial to its own midnight', async () => {
    await owner.patch('/company', { timeZone: 'America/New_York' });

    expect((await owner.get('/me')).company.trialEndsAt).toBe('2027-02-08T05:00:00.000Z');
  });

  it('a new time zone splits past hours at its own midnight', async () => {
    // In Guam the ten hours run from 23:00 to 09:00, so only the second day has an hour past eight.
    await owner.patch('/company', { overtimeRule: 'california', timeZone: 'Pacific/Guam' });

    expect((await getProject()).laborCostCents).toBe(21_000);
  });
});

describe('after the first pay statement', () => {
  beforeEach(() =>
    owner.post('/pay-statements', { userId: company.worker.id, periodStart: '2027-01-04', periodEnd: '2027-01-05' }),
  );

  it.each([{ timeZone: 'America/Denver' }, { weekStart: 0 }])('%o is refused', async (patch) => {
    await expect(owner.patch('/company', patch)).rejects.toMatchObject({ code: 'calendar_fixed' });
  });

  it('this week keeps its overtime rule through two changes', async () => {
    await owner.patch('/company', { overtimeRule: 'california' });
    await owner.patch('/company', { overtimeRule: 'alaska' });

    expect((await addEntry(company, '2027-01-07 07:00', '17:00')).costCents).toBe(20_000);
  });

  it('a new overtime rule applies from the next week', async () => {
    const { overtimeStartsOn } = await owner.patch('/company', { overtimeRule: 'california' });
    server.setNow('2027-01-11 18:00');

    expect(overtimeStartsOn).toBe('2027-01-11');
    expect((await addEntry(company, '2027-01-11 07:00', '17:00')).costCents).toBe(22_000);
  });
});

describe('labor burden', () => {
  beforeEach(() => owner.patch('/company', { laborBurdenPct: 25 }));

  it('lowers the margin on a line of its own', async () => {
    expect(await getProject()).toMatchObject({ laborCostCents: 20_000, laborBurdenCents: 5000, marginCents: 75_000 });
  });

  it("does not change the worker's pay", async () => {
    expect((await company.worker.get('/time-entries')).items).toMatchObject([{ costCents: 20_000 }]);
  });

  it('is part of the cumulative cost by week, which includes weeks without work', async () => {
    await addEntry(company, '2026-12-22 07:00', '09:00');

    expect((await owner.get(`/projects/${company.project.id}/cost-weeks`)).items).toMatchObject([
      { weekStartDate: '2026-12-21', laborCents: 5000 },
      { weekStartDate: '2026-12-28', laborCents: 5000 },
      { weekStartDate: '2027-01-04', laborCents: 30_000 },
    ]);
  });
});

describe('the logo', () => {
  function uploadLogo(bytes) {
    const form = new FormData();
    form.append('image', new Blob([bytes]), 'logo');
    return owner.post('/company/logo', form);
  }
  const drawLogo = () =>
    sharp({ create: { width: 1200, height: 600, channels: 4, background: '#0072B180' } })
      .webp()
      .toBuffer();

  it('is stored as a small PNG that keeps its transparency', async () => {
    const { logoKey } = await uploadLogo(await drawLogo());

    const metadata = await sharp(await owner.download(`/media/${logoKey}`)).metadata();

    expect(metadata).toMatchObject({ format: 'png', width: 320, height: 160, hasAlpha: true });
  });

  it('stays as it was after an upload that is not an image', async () => {
    const { logoKey } = await uploadLogo(await drawLogo());

    await expect(uploadLogo('not an image')).rejects.toMatchObject({ code: 'image_unsupported' });

    expect((await owner.get('/company')).logoKey).toBe(logoKey);
  });

  it('can be removed', async () => {
    await uploadLogo(await drawLogo());

    await owner.delete('/company/logo');

    expect((await owner.get('/company')).logoKey).toBeNull();
  });
});
