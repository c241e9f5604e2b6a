import { test } from './screenshotTest';

// The sources of the home page's pictures, which dev/updateWebsiteImages.ts converts.
test.use({ deviceScaleFactor: 2 });

test('crew screens @phone', async ({ seed, openScreen, capture }) => {
  await openScreen(seed.users.luis, '/clock');
  await capture('home-page-clock');
  await openScreen(seed.users.luis, '/time-log');
  await capture('home-page-time-log');
});

test('owner screens @phone', async ({ seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/');
  await capture('home-page-today');
  await openScreen(seed.users.maria, `/projects/${seed.projectIds.maple}`);
  await capture('home-page-project');
});

test('web dashboard @desktop', async ({ seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/timesheets');
  await capture('home-page-timesheets');
});
