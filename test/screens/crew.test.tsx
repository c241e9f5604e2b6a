import { screen, waitFor } from '@testing-library/react-native';
import { fillField, launchAs, pressControl } from '../support/createTestPhone';
import { addEntry, createCompany, createOwner, generateEmail, inviteUser } from '../support/fixtures';
import { forkTestServer } from '../support/forkTestServer';

const server = forkTestServer();

async function fillInviteForm() {
  await fillField('Name', 'Dana Reed');
  await fillField('Email', generateEmail());
}

describe('inviting', () => {
  it('leads from the empty crew list to a shared invite link', async () => {
    const owner = await createOwner(server);
    const phone = await launchAs(owner, '/crew');
    await screen.findByText('Invite your crew');

    await pressControl('Invite someone');
    await fillInviteForm();
    await fillField('Hourly pay (optional)', '$22.5');
    await pressControl('Create invite');
    await pressControl('Share invite');

    const [dana] = (await owner.get('/users')).items;
    expect(dana).toMatchObject({ name: 'Dana Reed', role: 'worker', hourlyRateCents: 2250 });
    expect(phone.state.sharedLinks).toMatchObject([{ url: `${server.url}/invite/${dana.inviteCode}` }]);
  });

  it('replaces an expired code', async () => {
    const owner = await createOwner(server);
    const { id } = await inviteUser(owner);
    await server.setNow('2027-01-23 09:00');
    await launchAs(owner, `/crew/${id}`);

    await pressControl('Get a new code');

    expect(await screen.findByText(/It works once, until Sat, Feb 6/)).toBeOnTheScreen();
  });
});

describe('with 15 active workers', () => {
  beforeEach(async () => {
    const owner = await createOwner(server);
    await Promise.all(Array.from({ length: 15 }, () => inviteUser(owner)));
    await launchAs(owner, '/crew/invite');
    await fillInviteForm();
  });

  it('refuses one more worker with "Plan limit reached"', async () => {
    await pressControl('Create invite');

    expect(await screen.findByText(/^Plan limit reached\. Your plan covers 15 workers/)).toBeOnTheScreen();
  });

  it('still invites an office user', async () => {
    await pressControl(/^Office/, 'radio');
    await pressControl('Create invite');

    expect(await screen.findByRole('button', { name: 'Share invite' })).toBeOnTheScreen();
  });
});

describe('a worker', () => {
  let company, workerPath;
  beforeEach(async () => {
    company = await createCompany(server, { worker: { billRateCents: 5500 } });
    workerPath = `/crew/${company.worker.id}`;
  });

  const listRates = async () => (await company.owner.get(`/users/${company.worker.id}/pay-rates`)).items;

  it('stops counting toward the limit once deactivated', async () => {
    await launchAs(company.owner, '/crew');
    await pressControl(/Luis Ortega/);

    await pressControl('Deactivate');
    await screen.findByText('Deactivate Luis Ortega?');
    await pressControl('Deactivate');
    await screen.findByText('Luis Ortega is deactivated.');
    await pressControl('Back');

    expect(await screen.findByText('0 of 15')).toBeOnTheScreen();
  });

  it('can be reactivated', async () => {
    await company.owner.delete(`/users/${company.worker.id}`);
    await launchAs(company.owner, workerPath);

    await pressControl('Reactivate');

    expect(await screen.findByRole('button', { name: 'Deactivate' })).toBeOnTheScreen();
  });

  it('gets a payroll id', async () => {
    await launchAs(company.owner, `${workerPath}/edit`);

    await fillField('Payroll ID', 'E-104');
    await pressControl('Save');

    await screen.findByText('Saved');
    expect(await company.owner.get(`/users/${company.worker.id}`)).toMatchObject({
      payrollId: 'E-104',
      role: 'worker',
    });
  });

  it("has each entry of a week with a raise priced at its date's rate", async () => {
    await server.setNow('2027-01-10 18:00');
    await addEntry(company, '2027-01-09 07:00', '15:00');
    await addEntry(company, '2027-01-10 08:00', '16:00');
    await launchAs(company.owner, workerPath);
    await pressControl('Add a rate');
    await fillField('Hourly pay', '24');
    await pressControl('Save');
    await pressControl('Save and update pay');

    await pressControl(/^Time log/);

    expect(await screen.findByLabelText('Est. gross: $352.00')).toBeOnTheScreen();
    await pressControl(/7:00 AM – 3:00 PM/);
    expect(await screen.findByLabelText('Regular: 8h 00m at $20.00')).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl(/8:00 AM – 4:00 PM/);
    expect(await screen.findByLabelText('Regular: 8h 00m at $24.00')).toBeOnTheScreen();
  });

  it('keeps the bill rate through a raise', async () => {
    await launchAs(company.owner, `${workerPath}/rate`);

    await fillField('Hourly pay', '24');
    await pressControl('Save');

    await screen.findByText('Rate saved.');
    expect((await listRates())[0]).toMatchObject({
      hourlyRateCents: 2400,
      billRateCents: 5500,
      effectiveFrom: '2027-01-08',
    });
  });

  it('keeps the rate until the difference of a correction is confirmed', async () => {
    await addEntry(company, '2027-01-07 07:00', '15:00');
    await launchAs(company.owner, workerPath);
    await pressControl('Correct the rate from Jan 1, 2020');

    await fillField('Hourly pay', '21');
    await pressControl('Save');

    expect(
      await screen.findByText('This affects 8h 00m already worked. Pay and job costs go up by $8.00.'),
    ).toBeOnTheScreen();
    expect(await listRates()).toMatchObject([{ hourlyRateCents: 2000 }]);
    await pressControl('Save and update pay');
    await waitFor(async () => expect(await listRates()).toMatchObject([{ hourlyRateCents: 2100 }]));
  });

  it('loses a rate after a warning about the hours left unpriced', async () => {
    await addEntry(company, '2027-01-07 07:00', '15:00');
    await launchAs(company.owner, workerPath);

    await pressControl('Delete the rate from Jan 1, 2020');
    await screen.findByText(/go down by \$160\.00\. 8h 00m will be left without a rate/);
    await pressControl('Delete');

    expect(await screen.findByText('No rate yet')).toBeOnTheScreen();
  });
});

it("dates an owner's first rate from their first unpriced shift", async () => {
  const company = await createCompany(server);
  const entry = await addEntry({ ...company, worker: company.owner }, '2027-01-05 07:00', '09:00');
  await launchAs(company.owner, `/time-entries/${entry.id}`);

  await pressControl('Add a rate');
  await fillField('Hourly pay', '40');
  await pressControl('Save');
  await pressControl('Save and update pay');

  expect(await screen.findByLabelText('Cost: $80.00')).toBeOnTheScreen();
});
