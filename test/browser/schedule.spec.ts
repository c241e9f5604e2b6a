import { expect, type Page } from '@playwright/test';
import { test } from '../support/browserTest';
import { createCompany } from '../support/fixtures';
import { createAssignment } from '../support/scheduleFixtures';

async function openPhonePage(page: Page) {
  const phonePage = await page.context().newPage();
  await phonePage.setViewportSize({ width: 390, height: 844 });
  // Headless Chromium has no notification center, so this records what the app would show in it.
  await phonePage.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = function (title, { body }) {
      window.shownNotifications.push({ title, body });
      return new EventTarget();
    };
    window.Notification.permission = 'granted';
  });
  return phonePage;
}

test('an assignment for tomorrow reaches the worker as a push and in the open schedule', async ({
  page,
  server,
  openDashboard,
  openPhone,
}) => {
  const { owner, worker } = await createCompany(server);
  const phonePage = await openPhonePage(page);
  await openPhone(worker, '/schedule', phonePage);
  await expect(phonePage.getByText('No jobs on your schedule')).toBeVisible();
  await openDashboard(owner, '/schedule');

  await page.getByRole('button', { name: 'Assign Luis Ortega on Sat, Jan 9' }).click();
  await page.getByRole('main').getByRole('button', { name: 'Project' }).click();
  await page.getByRole('radio', { name: 'Maple St. repaint' }).click();
  await page.getByRole('button', { name: 'Save and notify' }).click();

  await expect(phonePage.getByText('Maple St. repaint')).toBeVisible();
  await expect
    .poll(() => phonePage.evaluate(() => window.shownNotifications))
    .toEqual([{ title: 'You’re on the schedule', body: 'Sat, Jan 9, 7:00 AM · Maple St. repaint' }]);
  await expect(page.getByText('Seen', { exact: true })).toBeVisible();
});

test("the owner's open dashboard follows a clock-in", async ({ page, server, openDashboard, openPhone }) => {
  const { owner, worker } = await createCompany(server);
  await openDashboard(owner, '/today');
  await expect(page.getByText('Labor cost today')).toBeVisible();
  const phonePage = await openPhonePage(page);
  await openPhone(worker, '/clock', phonePage);

  await phonePage.getByRole('button', { name: 'Clock in' }).click();

  await expect(page.getByRole('button', { name: /Luis Ortega.*Maple St. repaint/ })).toBeVisible();
});

test('a scheduled day is copied to a later date', async ({ page, server, openDashboard }) => {
  const company = await createCompany(server);
  await createAssignment(company);
  await openDashboard(company.owner, '/schedule');

  await page.getByRole('button', { name: 'Mon, Jan 11: Copy Saturday' }).click();
  await page.getByRole('button', { name: 'Copy', exact: true }).click();

  await expect(page.getByRole('group', { name: 'Luis Ortega, Mon, Jan 11' })).toContainText('Maple St. repaint');
});

test('removing an assignment with unsaved edits returns to the board', async ({ page, server, openDashboard }) => {
  const company = await createCompany(server);
  await createAssignment(company);
  await openDashboard(company.owner, '/schedule');
  const cell = page.getByRole('group', { name: 'Luis Ortega, Sat, Jan 9' });

  await cell.getByText('Maple St. repaint').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('An unsaved change');
  await page.getByRole('button', { name: 'Remove from the schedule' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(cell).toBeVisible();
  await expect(cell).not.toContainText('Maple St. repaint');
});

test('viewing the schedule marks its notification as read', async ({ server, openPhone }) => {
  const company = await createCompany(server);
  await createAssignment(company);

  await openPhone(company.worker, '/schedule');

  await expect.poll(() => company.worker.get('/notifications/summary')).toMatchObject({ unreadCount: 0 });
});

test('a row of the notification list opens its screen and becomes read', async ({ page, server, openPhone }) => {
  const company = await createCompany(server);
  await createAssignment(company);
  await openPhone(company.worker, '/notifications');
  await expect(page.getByText('1 unread')).toBeVisible();

  await page.getByRole('button', { name: 'You’re on the schedule' }).click();

  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect.poll(() => company.worker.get('/notifications/summary')).toMatchObject({ unreadCount: 0 });
});
