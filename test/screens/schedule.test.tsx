import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestPhone, fillField, launchAs, pressControl } from '../support/createTestPhone';
import { addEntry, createCompany, createProject } from '../support/fixtures';
import { forkTestServer } from '../support/forkTestServer';
import { createFakePushService } from '../support/pushFakes';
import { createAssignment } from '../support/scheduleFixtures';

const server = forkTestServer();
let company;
beforeEach(async () => {
  await server.setNow('2027-01-08 06:30');
  company = await createCompany(server, { project: { address: '418 Maple St' } });
});

function launchWithoutSocket(path?: string) {
  const phone = createTestPhone(server);
  phone.services.push = createFakePushService();
  return launchAs(company.worker, path, phone);
}

function expectResponse(user, path: string, expectedBody: object) {
  return waitFor(async () => expect(await user.get(path)).toMatchObject(expectedBody));
}

describe('the office', () => {
  it('assigns a worker over two days from the board', async () => {
    await launchAs(company.owner, '/schedule');
    await pressControl('Monday, January 11', 'radio');
    await pressControl('Assign Luis Ortega on Mon, Jan 11');
    await pressControl('Tuesday, January 12', 'checkbox');
    await pressControl(/^Project(?!s)/);
    await pressControl(/Maple St. repaint/, 'radio');
    await fillField('Start time', '07:30');

    await pressControl('Save and notify');

    const items = ['2027-01-11', '2027-01-12'].map((date) => ({ date, startTime: '07:30' }));
    await expectResponse(company.worker, '/schedule', { items });
  });

  it('is warned about a worker who already has a job that day', async () => {
    await createAssignment(company);
    await launchAs(company.owner, '/schedule/new?date=2027-01-09');

    await pressControl('Luis Ortega', 'checkbox');

    expect(
      await screen.findByText('Luis Ortega is already at Maple St. repaint on Sat, Jan 9, 7:00 AM.'),
    ).toBeOnTheScreen();
  });
});

describe("a worker's phone", () => {
  it('shows the schedule offline after a cold start, though the screen was never opened', async () => {
    await createAssignment(company, { note: 'Gate code 4412' });
    const phone = await launchWithoutSocket();
    await waitFor(() => expect([...phone.state.storedValues.values()].join()).toContain('"note":"Gate code 4412"'));
    await phone.setOnline(false);

    await phone.launch('/schedule');

    expect(await screen.findByText('Gate code 4412')).toBeOnTheScreen();
  });

  it('shows a notification once, though it arrives twice, and reports it delivered', async () => {
    const phone = await launchWithoutSocket('/schedule');
    await screen.findByText('No jobs on your schedule');
    await createAssignment(company);
    const [notification] = (await company.worker.get('/notifications')).items;

    phone.services.push.emitMessage({ type: 'notification', notification });
    phone.services.push.emitMessage({ type: 'notification', notification });

    await screen.findByText('418 Maple St');
    await expectResponse(company.worker, '/notifications/summary', { undelivered: [] });
    expect(phone.state.shownNotifications).toMatchObject([{ title: 'You’re on the schedule', path: '/schedule' }]);
  });

  it('catches up without the socket when the background task runs', async () => {
    const phone = await launchWithoutSocket();
    const app = await phone.launch('/schedule');
    await screen.findByText('No jobs on your schedule');
    await createAssignment(company);

    await app.synchronize();

    expect(phone.state.shownNotifications).toMatchObject([{ body: 'Sat, Jan 9, 7:00 AM · Maple St. repaint' }]);
    expect(await screen.findByText('418 Maple St')).toBeOnTheScreen();
  });

  it('leaves a notification undelivered when alerts are not allowed, so that it is mailed', async () => {
    await createAssignment(company);
    const phone = createTestPhone(server);
    phone.services.notifications.requestPermission = async () => false;
    await launchAs(company.worker, undefined, phone);

    await (await phone.launch()).synchronize();

    expect((await company.worker.get('/notifications/summary')).undelivered).toHaveLength(1);
  });

  it('opens the path of the notification that launched the app', async () => {
    await createAssignment(company, { note: 'Gate code 4412' });
    const phone = createTestPhone(server);
    phone.services.notifications.onOpen = jest
      .fn(phone.services.notifications.onOpen)
      .mockImplementationOnce((listener) => {
        listener('/schedule');
        return () => undefined;
      });

    await launchAs(company.worker, undefined, phone);

    expect(await screen.findByText('Gate code 4412')).toBeOnTheScreen();
  });

  it('opens another entity without the typed text of the one that is open', async () => {
    const otherProject = await createProject(company.owner, { name: 'Oakview Dental' });
    const phone = await launchAs(company.owner, `/projects/${company.project.id}/edit`);
    await fillField('Project name', 'Unsaved name');

    await act(async () => phone.tapNotification(`/projects/${otherProject.id}/edit`));

    expect(await screen.findByDisplayValue('Oakview Dental')).toBeOnTheScreen();
  });

  it('opens the notification list for an unknown path', async () => {
    const phone = await launchAs(company.worker);

    await act(async () => phone.tapNotification('/estimates/7'));

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });
});

describe('the clock', () => {
  const expectReminders = (phone, expectedTitles: string[]) =>
    waitFor(() => expect(phone.state.scheduledNotifications.map(({ title }) => title)).toEqual(expectedTitles));
  beforeEach(() => createAssignment(company, { date: '2027-01-08' }));

  it("defaults to today's next assignment after a finished job", async () => {
    const { id: projectId } = await createProject(company.owner, { name: 'Oakview Dental' });
    await createAssignment(company, { projectId, date: '2027-01-08', startTime: '13:00' });
    await addEntry(company, '2027-01-08 05:00', '06:00');

    await launchAs(company.worker);

    expect(await screen.findByRole('radio', { name: /Oakview Dental/, checked: true })).toHaveTextContent(
      /Today 1:00 PM/,
    );
  });

  it('replaces the missed-start reminder at an offline clock-in', async () => {
    const phone = await launchWithoutSocket();
    await expectReminders(phone, ['You’re not clocked in']);
    await phone.setOnline(false);

    await pressControl('Clock in');

    await expectReminders(phone, ['Still working?']);
  });

  it('cancels its reminders when the session ends', async () => {
    const phone = await launchAs(company.worker);
    await expectReminders(phone, ['You’re not clocked in']);

    await company.worker.post('/auth/logout');

    await expectReminders(phone, []);
  });
});
