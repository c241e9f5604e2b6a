import type { Page } from '@playwright/test';

/** Presses the button that opens the browser's file chooser, and picks a file with the content `buffer`. */
export async function chooseFile(page: Page, buttonName: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
