import { createOwner, inviteUser } from '../support/fixtures';
import { test } from './screenshotTest';

test('crew', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/crew');
  await capture('crew');
  await page.getByRole('radio', { name: t('crew.groups.office') }).click();
  await capture('crew-office');
});

test('person', async ({ page, t, seed, openScreen, capture }) => {
  const { maria, luis } = seed.users;
  await openScreen(maria, `/crew/${luis.id}`);
  await capture('crew-person');
  await openScreen(maria, `/crew/${luis.id}/edit`);
  await capture('crew-person-edit');
  await openScreen(maria, `/crew/${luis.id}/rate`);
  await capture('crew-rate');

  const [rate] = (await maria.get(`/users/${luis.id}/pay-rates`)).items;
  await openScreen(maria, `/crew/${luis.id}/rate/${rate.id}`);
  await page.getByRole('textbox', { name: t('payRates.hourlyPay') }).fill('25');
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('crew-rate-confirmation');
});

test('invite', async ({ page, t, server, setNow, openScreen, capture }) => {
  const owner = await createOwner(server);
  await openScreen(owner, '/crew');
  await capture('crew-empty');

  const [{ id }] = await Promise.all(Array.from({ length: 15 }, () => inviteUser(owner)));
  await openScreen(owner, '/crew/invite');
  await page.getByRole('textbox', { name: t('common.name') }).fill('Dana Reed');
  await page.getByRole('textbox', { name: t('common.email') }).fill('dana@example.com');
  await capture('crew-invite');
  await page.getByRole('button', { name: t('crew.createInvite') }).click();
  await capture('crew-invite-limit');

  await openScreen(owner, `/crew/${id}`);
  await capture('crew-invite-code');
  await setNow('2027-01-25 09:00');
  await openScreen(owner, `/crew/${id}`);
  await capture('crew-invite-expired');
  await owner.delete(`/users/${id}`);
  await capture('crew-person-deactivated');
});

test('profile', async ({ seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/profile');
  await capture('profile');
});
