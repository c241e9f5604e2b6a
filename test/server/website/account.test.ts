import { describe, expect, it } from 'vitest';
import { createTestClient } from '../../support/createTestClient';
import {
  createCompany,
  createOfficeUser,
  createOwner,
  generateEmail,
  inviteUser,
  TEST_PASSWORD,
} from '../../support/fixtures';
import { setUpTestServer, waitForMail } from '../../support/setUpTestServer';
import { createWebsiteClient } from '../../support/websiteFixtures';

const server = await setUpTestServer();
const getAccountPage = (user?) => createWebsiteClient(server, user).getPage('/account');
const submitForm = (user, path, fields) =>
  createWebsiteClient(server, user).submitForm(path, { currentPassword: TEST_PASSWORD, ...fields });

describe('the account page', () => {
  it('sends a visitor to sign in first', async () => {
    expect((await getAccountPage()).headers.location).toBe('/sign-in?next=%2Faccount');
  });

  it.each([
    ['2027-01-08 18:00', '30 days left'],
    ['2027-02-06 23:59', '1 day left'],
    ['2027-02-07 23:59', 'Last day'],
    ['2027-02-08 00:00', 'No active plan'],
  ])('at %s tells the office "%s"', async (now, expectedText) => {
    const officeUser = await createOfficeUser(await createOwner(server));
    server.setNow(now);

    expect((await getAccountPage(officeUser)).data).toContain(expectedText);
  });

  it('counts workers and their pending invites, but no office user', async () => {
    const { owner } = await createCompany(server);
    await inviteUser(owner);
    await createOfficeUser(owner);

    expect((await getAccountPage(owner)).data).toContain('2 of 15');
  });

  it('shows a worker no plan', async () => {
    const { worker } = await createCompany(server);

    expect(await getAccountPage(worker)).toMatchObject({ status: 200, data: expect.not.stringContaining('trial') });
  });
});

it('lets a worker change their name and language', async () => {
  const { worker } = await createCompany(server);

  await submitForm(worker, '/account/profile', { name: ' Luis  Peña ', language: 'es' });

  expect((await worker.get('/me')).user).toMatchObject({ name: 'Luis Peña', language: 'es' });
});

describe('an email change', () => {
  it('stores the email in lower case', async () => {
    const owner = await createOwner(server);
    const email = generateEmail();

    await submitForm(owner, '/account/email', { email: ` ${email.toUpperCase()} ` });

    expect((await owner.get('/me')).user.email).toBe(email);
  });

  it('is reported to the previous address', async () => {
    const owner = await createOwner(server);

    await submitForm(owner, '/account/email', { email: generateEmail() });

    expect((await waitForMail(server, owner.email)).subject).toBe('Your email was changed');
  });

  it('is refused with a wrong password, and the session continues', async () => {
    const owner = await createOwner(server);

    const { status } = await submitForm(owner, '/account/email', { email: generateEmail(), currentPassword: 'wrong' });

    expect(status).toBe(422);
    expect((await owner.get('/me')).user.email).toBe(owner.email);
  });

  it("is refused for the email of another company's user", async () => {
    const { email } = await createOwner(server);

    const { data } = await submitForm(await createOwner(server), '/account/email', { email });

    expect(data).toContain('That email already belongs to an account.');
  });
});

describe('a password change', () => {
  it('signs out the other devices only', async () => {
    const owner = await createOwner(server);
    const { token } = await owner.post('/auth/login', { email: owner.email, password: TEST_PASSWORD });

    await submitForm(owner, '/account/password', { password: 'a new password' });

    await expect(createTestClient(server, token).get('/me')).rejects.toMatchObject({ status: 401 });
    expect((await owner.get('/me')).user.id).toBe(owner.id);
  });

  it('is refused after ten wrong passwords', async () => {
    const website = createWebsiteClient(server, await createOwner(server));
    const submitChange = (currentPassword) =>
      website.submitForm('/account/password', { currentPassword, password: 'a new password' });
    for (let index = 0; index < 10; index++) await submitChange('wrong');

    expect((await submitChange(TEST_PASSWORD)).status).toBe(429);
  });
});
