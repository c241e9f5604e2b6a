// Refreshes the website's logo and the home page's screenshots:
//   npm run screenshots -- homePage --project light --project desktop && npx tsx dev/updateWebsiteImages.ts
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PUBLIC_DIRECTORY } from '@finish-tally/backend/directories';
import sharp from 'sharp';

const ROOT_DIRECTORY = join(import.meta.dirname, '..');

/** Each width is about twice the displayed one, for high-density screens. */
const SCREENSHOT_GROUPS = [
  { variant: 'light', widthPx: 640, names: ['clock', 'today', 'time-log', 'project'] },
  { variant: 'desktop', widthPx: 1980, names: ['timesheets'] },
];

await copyFile(join(ROOT_DIRECTORY, 'frontend/assets/logo.svg'), join(PUBLIC_DIRECTORY, 'logo.svg'));

for (const { variant, widthPx, names } of SCREENSHOT_GROUPS) {
  for (const name of names) {
    await sharp(join(ROOT_DIRECTORY, 'screenshots', variant, `home-page-${name}.png`))
      .resize(widthPx)
      .webp({ quality: 82, smartSubsample: true })
      .toFile(join(PUBLIC_DIRECTORY, 'screens', `${name}.webp`));
  }
}
