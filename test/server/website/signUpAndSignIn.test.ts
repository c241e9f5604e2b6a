import { describe, expect, it } from 'vitest';
import { createTestClient } from '../../support/createTestClient';
import { createOwner, generateEmail, inviteUser, TEST_PASSWORD } from '../../support/fixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createWebsiteClient } from '../../support/websiteFixtures';

const server = await setUpTestServer({ environment: { PLAN_PRICE_CENTS: '5950' } });
const getPage = (path, config?) => createWebsiteClient(server).getPage(path, config);
const submitForm = (path, fields, config?) => createWebsiteClient(server).submitForm(path, fields, config);
const signInThroughApi = (email) => createTestClient(server).post('/auth/login', { email, password: TEST_PASSWORD });

function submitSignUp(fields = {}) {
  const defaults = { companyName: 'Brightside', name: 'Maria', email: generateEmail(), password: TEST_PASSWORD };
  return submitForm('/sign-up', { ...defaults, state: 'Ohio', timeZone: '', ...fields });
}

async function signUpCompany(fields) {
  const email = generateEmail();
  await submitSignUp({ email, ...fields });
  return (await signInThroughApi(email)).company;
}

async function submitSignIn(query = '', config?) {
  const { email } = await createOwner(server);
  return submitForm(`/sign-in${query}`, { email, password: TEST_PASSWORD }, config);
}

it('shows the price from the settings on the home page', async () => {
  expect((await getPage('/')).data).toContain('$59.50');
});

describe('sign-up', () => {
  it.each([
    ['California', 'california'],
    ['Alaska', 'alaska'],
    ['Nevada', 'nevada'],
    ['Colorado', 'colorado'],
    ['Texas', 'federal'],
  ])('gives a company in %s the %s overtime rule', async (state, overtimeRule) => {
    expect(await signUpCompany({ state })).toMatchObject({ overtimeRule });
  });

  it('takes the time zone from the browser', async () => {
    expect((await signUpCompany({ state: 'Texas', timeZone: 'America/Denver' })).timeZone).toBe('America/Denver');
  });

  it.each(['', 'UTC', 'Etc/Unknown'])("takes the state's zone when the browser sends '%s'", async (timeZone) => {
    expect((await signUpCompany({ state: 'Arizona', timeZone })).timeZone).toBe('America/Phoenix');
  });

  it.each([
    ['state', '', 'This is required.'],
    ['name', '  ', 'This is required.'],
    ['email', '', 'This is required.'],
    ['email', 'maria@', 'Enter an email like name@example.com.'],
    ['password', 'short', 'Use at least 8 characters.'],
  ])("puts the error for %s '%s' under its field", async (fieldName, value, message) => {
    const { data } = await submitSignUp({ [fieldName]: value });

    expect(data).toContain(`<p id="${fieldName}-message" class="field-error">${message}</p>`);
  });

  it('says that an email is in use', async () => {
    const { email } = await createOwner(server);

    expect((await submitSignUp({ email })).data).toContain('That email already belongs to an account.');
  });

  it('keeps what was typed, as text', async () => {
    const { data } = await submitSignUp({ companyName: '"><b>A & B', email: '' });

    expect(data).toContain('value="&quot;&gt;&lt;b&gt;A &amp; B"');
  });

  it('never sends the password back', async () => {
    expect((await submitSignUp({ email: '' })).data).not.toContain(TEST_PASSWORD);
  });
});

describe('sign-in', () => {
  it('sets a cookie that scripts and other sites cannot use', async () => {
    const { headers } = await submitSignIn();

    expect(headers['set-cookie'][0]).toMatch(/^finish_tally_session=.+; HttpOnly; SameSite=Lax$/);
  });

  it.each([
    ['/app/projects?tab=receipts', '/app/projects?tab=receipts'],
    ['/account', '/account'],
    ['https://other.example/app', '/app'],
    ['//other.example', '/app'],
    ['/\\other.example', '/app'],
  ])('with next=%s leads to %s', async (next, expectedLocation) => {
    const { headers } = await submitSignIn(`?next=${encodeURIComponent(next)}`);

    expect(headers.location).toBe(expectedLocation);
  });

  it.each(['https://other.example', 'null', ''])("refuses a form from origin '%s'", async (origin) => {
    expect((await submitSignIn('', { headers: { Origin: origin } })).status).toBe(403);
  });

  it("follows the browser's language", async () => {
    const { data } = await getPage('/sign-in', { headers: { 'Accept-Language': 'es-MX,en;q=0.5' } });

    expect(data).toContain('<h1>Iniciar sesión</h1>');
  });
});

it('ends the session at sign-out', async () => {
  const owner = await createOwner(server);

  await createWebsiteClient(server, owner).submitForm('/sign-out');

  await expect(owner.get('/me')).rejects.toMatchObject({ status: 401 });
});

describe('the invite page', () => {
  it('links to the app, whatever the case of the code', async () => {
    const { inviteCode } = await inviteUser(await createOwner(server));

    const { data } = await getPage(`/invite/${inviteCode.toLowerCase()}`);

    expect(data).toContain(`href="finishtally://invite/${inviteCode}"`);
  });

  it('lets an office user set a password', async () => {
    const { inviteCode, email } = await inviteUser(await createOwner(server), { role: 'office' });

    await submitForm(`/invite/${inviteCode}`, { password: TEST_PASSWORD });

    expect((await signInThroughApi(email)).user.role).toBe('office');
  });

  it('says when the invite has expired', async () => {
    const { inviteCode } = await inviteUser(await createOwner(server));
    server.setNow('2027-01-23 09:00');

    expect((await getPage(`/invite/${inviteCode}`)).data).toContain('This invite has expired');
  });
});
