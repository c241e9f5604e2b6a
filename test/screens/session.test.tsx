import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestPhone, fillField, launchAs, pressControl } from '../support/createTestPhone';
import { createCompany, inviteUser, TEST_PASSWORD } from '../support/fixtures';
import { forkTestServer } from '../support/forkTestServer';
import { submitSignIn } from '../support/submitSignIn';

const server = forkTestServer();
let owner, worker;
beforeEach(async () => void ({ owner, worker } = await createCompany(server)));

describe('signing in', () => {
  beforeEach(async () => void (await createTestPhone(server).launch()));

  it('opens the clock for a worker, whatever the case of the email', async () => {
    await submitSignIn(` ${worker.email.toUpperCase()} `);

    expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
  });

  it('opens the dashboard for the owner', async () => {
    await submitSignIn(owner.email);

    expect(await screen.findByText('Labor cost today')).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    await submitSignIn(worker.email, 'wrong password');

    expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  });
});

it('redeems an invite from its link with only a password', async () => {
  const { inviteCode } = await inviteUser(owner, { name: 'Dana Reed' });
  await createTestPhone(server).launch(`/invite/${inviteCode}`);

  await fillField('Choose a password', TEST_PASSWORD);
  await pressControl('Join');

  expect(await screen.findByText('Good evening, Dana')).toBeOnTheScreen();
});

describe('the profile', () => {
  let phone;
  beforeEach(async () => void (phone = await launchAs(worker, '/profile')));

  it('keeps the chosen language on the Sign in screen after signing out', async () => {
    await pressControl('Español', 'radio');
    await pressControl('Cerrar sesión');

    expect(await screen.findByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
  });

  it('keeps the chosen theme after a restart', async () => {
    await pressControl('Dark', 'radio');

    await phone.launch('/profile');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('opens the account page of the website', async () => {
    await pressControl(/^Account/, 'link');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/account`));
  });
});
