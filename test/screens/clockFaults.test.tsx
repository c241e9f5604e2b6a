import { screen, waitFor } from '@testing-library/react-native';
import { createTestPhone, fillField, pressControl } from '../support/createTestPhone';
import { createErrorFault, FAULTS, setUpInMemoryServer } from '../support/setUpInMemoryServer';
import { submitSignIn } from '../support/submitSignIn';

const UPLOAD_ROUTE = 'POST /time-entries';
const OPEN_SHIFT = { clockIn: '2027-01-12T13:00:00.000Z', clockOut: null };
const FULL_SHIFT = { ...OPEN_SHIFT, clockOut: '2027-01-12T21:00:00.000Z' };

const server = setUpInMemoryServer();
const [luis, dana] = server.users;
let phone, app;

beforeEach(async () => {
  server.setNow('2027-01-12 07:00');
  phone = createTestPhone(server);
  app = await phone.launch();
  await submitSignIn(luis.email);
  await screen.findByText('Maple St. repaint');
});

async function workFullShiftOffline() {
  await phone.setOnline(false);
  await pressControl('Clock in');
  server.setNow('2027-01-12 15:00');
  await pressControl('Clock out');
}

async function expectSyncedEntries(expectedEntries) {
  await waitFor(() => expect([...server.entries.values()]).toMatchObject(expectedEntries));
  await waitFor(() => expect(screen.queryAllByText('1 to sync')).toHaveLength(0));
}

it.each(Object.keys(FAULTS))('keeps a clock-in queued during a %s fault, then stores it once', async (faultName) => {
  // Shortens the 15 s timeout, so that the test does not wait for it.
  phone.services.httpClient.interceptors.request.use((config) => ({ ...config, timeout: 1000 }));
  server.faults.set(UPLOAD_ROUTE, FAULTS[faultName]);
  await pressControl('Clock in');
  await app.synchronize();
  expect(screen.getByText('1 to sync')).toBeOnTheScreen();

  server.faults.clear();
  await app.synchronize();

  await expectSyncedEntries([{ ...OPEN_SHIFT, source: 'offline' }]);
});

it('returns to Sign in on a 401, and sends the queue after the next sign-in', async () => {
  await workFullShiftOffline();
  server.sessions.clear();

  await phone.setOnline(true);
  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  await submitSignIn(luis.email);

  await expectSyncedEntries([FULL_SHIFT]);
});

describe('a 4xx', () => {
  async function expectSentRequest(expectedRequest) {
    await screen.findByText('Sent to the office as a time fix.');
    expect([...server.correctionRequests.values()]).toMatchObject([expectedRequest]);
    expect(screen.queryByText('Not accepted.', { includeHiddenElements: true })).not.toBeOnTheScreen();
  }

  async function rejectFullShift(code: string) {
    await workFullShiftOffline();
    server.faults.set(UPLOAD_ROUTE, createErrorFault(422, code));
    await phone.setOnline(true);
  }

  it('leaves the queue and shows the hours as not accepted, with the reason', async () => {
    await rejectFullShift('entry_too_old');

    expect(
      await screen.findByText(/^Not accepted\..*7:00 AM – 3:00 PM This shift is more than 7 days old/),
    ).toBeOnTheScreen();
    await expectSyncedEntries([]);
  });

  it('sends the rejected hours to the office with one tap', async () => {
    await rejectFullShift('entry_too_old');

    await pressControl('Send to the office');

    await expectSentRequest(FULL_SHIFT);
  });

  it('opens the prefilled form when the one-tap request is rejected too', async () => {
    await rejectFullShift('device_clock_ahead');
    server.faults.set('POST /correction-requests', createErrorFault(422, 'time_in_future'));
    await pressControl('Send to the office');

    await fillField('Date', '2027-01-11');
    server.faults.clear();
    await pressControl('Send to the office');

    await expectSentRequest({ clockIn: '2027-01-11T13:00:00.000Z', clockOut: '2027-01-11T21:00:00.000Z' });
  });

  it('asks for the end time of a rejected clock-in', async () => {
    server.faults.set(UPLOAD_ROUTE, createErrorFault(409, 'project_closed'));
    await pressControl('Clock in');

    await pressControl('Add the end time');
    await fillField('End', '15:00');
    await pressControl('Send to the office');

    await expectSentRequest(FULL_SHIFT);
  });
});

describe('signing out with an unsent shift', () => {
  beforeEach(async () => {
    await workFullShiftOffline();
    await pressControl('Your profile');
    await pressControl('Sign out');
  });

  it('warns first', async () => {
    expect(await screen.findByText('1 item hasn’t uploaded yet')).toBeOnTheScreen();
  });

  it('neither sends nor shows the shift as the next worker', async () => {
    await pressControl('Sign out anyway');
    await phone.setOnline(true);

    await submitSignIn(dana.email);
    await pressControl('Time log', 'tab');
    await app.synchronize();

    expect(await screen.findByText('No hours this week')).toBeOnTheScreen();
    await expectSyncedEntries([]);
  });

  it("sends the shift at its own worker's next sign-in", async () => {
    await pressControl('Sign out anyway');
    await phone.setOnline(true);
    await submitSignIn(dana.email);
    await pressControl('Your profile');
    await pressControl('Sign out');

    await submitSignIn(luis.email);

    await expectSyncedEntries([{ ...FULL_SHIFT, userId: luis.id }]);
  });
});

describe('an offline clock-in', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await pressControl('Clock in');
    server.setNow('2027-01-12 12:00');
  });

  it('survives app termination', async () => {
    await phone.launch();
    await phone.setOnline(true);

    await expectSyncedEntries([OPEN_SHIFT]);
  });

  it("survives caches that exceed Android's 2 MB read limit", async () => {
    const { storedValues } = phone.state;
    const consoleSpies = ['warn', 'error'].map((method) => jest.spyOn(console, method).mockImplementation());
    app.stop();
    for (const cacheName of ['queries', 'clock']) storedValues.set(`${cacheName}:${luis.id}`, 'x'.repeat(5000 * 600));
    phone.services.storage.getItem = async (key) => {
      if (storedValues.get(key)?.length > 2_000_000) throw new Error('Row too big to fit into CursorWindow');
      return storedValues.get(key) ?? null;
    };

    await phone.launch();
    await phone.setOnline(true);

    await expectSyncedEntries([OPEN_SHIFT]);
    consoleSpies.forEach((spy) => spy.mockRestore());
  });
});

it('records one entry for three taps within 600 ms', async () => {
  for (const seconds of ['00.0', '00.3', '00.6']) {
    server.setNow(`2027-01-12 07:00:${seconds}`);
    await pressControl(/^Clock (in|out)$/);
  }

  server.setNow('2027-01-12 15:00');
  await pressControl('Clock out');

  await expectSyncedEntries([FULL_SHIFT]);
});
