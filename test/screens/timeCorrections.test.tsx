import { screen, waitFor } from '@testing-library/react-native';
import { requestCorrection } from '../support/correctionFixtures';
import { fillField, launchAs, pressControl } from '../support/createTestPhone';
import { addEntry, clockIn, clockOut, createCompany, createProject } from '../support/fixtures';
import { forkTestServer } from '../support/forkTestServer';
import { toInstant } from '../support/testTime';

const server = forkTestServer();
let company, owner, worker;
beforeEach(async () => {
  company = await createCompany(server);
  ({ owner, worker } = company);
});

function expectServerEntries(expectedEntries) {
  return waitFor(async () => expect((await owner.get('/time-entries')).items).toMatchObject(expectedEntries));
}

async function chooseProject(name: string) {
  await pressControl(/^Project(:|$)/);
  await pressControl(name, 'radio');
}

async function fillShiftForm(date: string, startTime: string, endTime: string) {
  await chooseProject('Maple St. repaint');
  await fillField('Date', date);
  await fillField('Start', startTime);
  await fillField('End', endTime);
}

describe('adding hours', () => {
  async function openEntryForm() {
    await launchAs(owner, `/crew/${worker.id}/time-log`);
    await pressControl('Add hours');
  }

  it('prices 4 hours after 38 as 2 at $20 and 2 at $30', async () => {
    for (const day of ['04', '05', '06', '07']) await addEntry(company, `2027-01-${day} 07:00`, '16:30');
    await openEntryForm();

    await fillShiftForm('2027-01-08', '07:00', '11:00');
    await pressControl('Save');
    await pressControl(/7:00 AM – 11:00 AM/);

    expect(await screen.findByLabelText('Cost: $100.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Regular: 2h 00m at $20.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overtime: 2h 00m at $30.00')).toBeOnTheScreen();
  });

  it('refuses an end before the start', async () => {
    await openEntryForm();

    await fillShiftForm('2027-01-06', '08:00', '07:00');
    await pressControl('Save');

    expect(await screen.findByText('The end time has to be after the start time.')).toBeOnTheScreen();
    await expectServerEntries([]);
  });

  it('saves a shift that is marked as overnight as one entry', async () => {
    await openEntryForm();

    await fillShiftForm('2027-01-06', '20:00', '04:00');
    await pressControl('Ends the next day', 'switch');
    expect(screen.getByLabelText('Hours: 8h 00m')).toBeOnTheScreen();
    await pressControl('Save');

    await expectServerEntries([{ clockIn: '2027-01-07T02:00:00.000Z', clockOut: '2027-01-07T10:00:00.000Z' }]);
  });

  it('clears the error of the end time when the start is corrected', async () => {
    await openEntryForm();
    await fillShiftForm('2027-01-06', '19:00', '15:00');
    await pressControl('Save');
    await screen.findByText('The end time has to be after the start time.');

    await fillField('Start', '07:00');

    await waitFor(() => expect(screen.queryAllByRole('alert')).toHaveLength(0));
  });

  it('names the shift that the hours overlap', async () => {
    await addEntry(company, '2027-01-06 08:00', '12:00');
    await openEntryForm();

    await fillShiftForm('2027-01-06', '11:00', '15:00');
    await pressControl('Save');

    expect(
      await screen.findByText('That overlaps Maple St. repaint, Wed, Jan 6, 8:00 AM – 12:00 PM.'),
    ).toBeOnTheScreen();
  });
});

describe('a clocked shift', () => {
  let upload;
  beforeEach(async () => void (upload = await clockIn(company, '2027-01-08 07:20:41')));

  it('keeps the seconds of its start when the office ends it', async () => {
    await launchAs(owner, `/time-entries/${upload.id}`);

    await pressControl('Set the end time');
    await fillField('End', '15:30');
    await pressControl('Save');

    await expectServerEntries([{ clockIn: '2027-01-08T13:20:41.000Z', clockOut: '2027-01-08T21:30:00.000Z' }]);
  });

  it('stays open when the office changes its start and project', async () => {
    await createProject(owner, { name: 'Oakview Dental' });
    await launchAs(owner, `/time-entries/${upload.id}/edit`);

    await chooseProject('Oakview Dental');
    await fillField('Start', '07:00');
    await pressControl('Save');

    await expectServerEntries([{ projectName: 'Oakview Dental', clockIn: '2027-01-08T13:00:00.000Z', clockOut: null }]);
  });

  it('loses its review flag when the office confirms it', async () => {
    await clockOut(company, { ...upload, needsReview: true }, '2027-01-08 15:30');
    await launchAs(owner, `/time-entries/${upload.id}`);

    await pressControl('Confirm shift');

    await expectServerEntries([{ needsReview: false, isEdited: false }]);
  });

  it('is deleted after a confirmation', async () => {
    await launchAs(owner, `/time-entries/${upload.id}`);

    await pressControl('Remove shift');
    await pressControl('Remove');

    await expectServerEntries([]);
  });

  it('shows its worker who changed it, with the times before and after', async () => {
    await clockOut(company, upload, '2027-01-08 15:00');
    await owner.patch(`/time-entries/${upload.id}`, { clockOut: toInstant('2027-01-08 16:00') });

    await launchAs(worker, `/time-entries/${upload.id}`);

    expect(await screen.findByText('Edited by Maria Santos')).toBeOnTheScreen();
    expect(screen.getByText(/Before: .*7:20 AM – 3:00 PM After: .*7:20 AM – 4:00 PM/)).toBeOnTheScreen();
  });
});

describe('a worker', () => {
  it('requests a correction of a chosen shift', async () => {
    const entry = await addEntry(company, '2027-01-07 07:00', '15:00');
    await launchAs(worker, '/time-fixes');

    await pressControl('Ask for a time fix');
    await pressControl(/7:00 AM – 3:00 PM/);
    await fillField('End', '16:00');
    await fillField('What happened?', 'I cleaned the sprayer.');
    await pressControl('Send to the office');

    await screen.findByText('7:00 AM – 4:00 PM');
    expect((await owner.get('/correction-requests')).items).toMatchObject([
      { timeEntryId: entry.id, clockOut: '2027-01-07T22:00:00.000Z', reason: 'I cleaned the sprayer.' },
    ]);
  });

  it('sees a missed shift waiting in the time log', async () => {
    await launchAs(worker, '/time-log');

    await pressControl('Ask for a time fix');
    await pressControl(/Add a missed shift/);
    await fillShiftForm('2027-01-06', '07:00', '15:00');
    await pressControl('Send to the office');

    expect(await screen.findByText('Time fix waiting')).toBeOnTheScreen();
  });

  it('sees an overlapping clock-out waiting in the time log', async () => {
    await addEntry(company, '2027-01-08 08:00', '12:00');
    await clockOut(company, await clockIn(company, '2027-01-08 11:00'), '2027-01-08 15:00');

    await launchAs(worker, '/time-log');

    expect(await screen.findByText('Overlapping shift waiting')).toBeOnTheScreen();
  });
});

describe('a pending request', () => {
  let requestPath;
  beforeEach(async () => {
    const entry = await addEntry(company, '2027-01-07 07:00', '15:00');
    const request = await requestCorrection(company, '2027-01-07 07:00', '17:00', { timeEntryId: entry.id });
    requestPath = `/time-fixes/${request.id}`;
    await launchAs(owner, requestPath);
  });

  it('changes the entry when the office approves it', async () => {
    await pressControl('Approve');

    await expectServerEntries([{ clockOut: '2027-01-07T23:00:00.000Z' }]);
  });

  it('can be approved with adjusted times', async () => {
    await pressControl('Adjust');
    await fillField('End', '16:00');
    await pressControl('Approve these times');

    await expectServerEntries([{ clockOut: '2027-01-07T22:00:00.000Z' }]);
  });

  it('shows the worker the note of a decline', async () => {
    await pressControl('Decline');
    await fillField('Note to the worker', 'The site closed at three.');
    await pressControl('Decline time fix');
    await screen.findByText('Time fix declined.');

    await launchAs(worker, requestPath);

    expect(await screen.findByText('Declined by Maria Santos')).toBeOnTheScreen();
    expect(screen.getByText(/The site closed at three/)).toBeOnTheScreen();
  });
});
