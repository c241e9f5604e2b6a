import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { escape } from 'es-toolkit';
import sharp from 'sharp';

// Resolved from the working directory, because Jest has no `import.meta`.
const FONT_PATH = createRequire(resolve('package.json')).resolve(
  '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf',
);
const MARGIN_PIXELS = 60;

/** Draws `lines` in black on white and returns a JPEG. */
export async function drawReceipt(lines: string[]): Promise<Buffer> {
  const text = escape(lines.join('\n'));
  return sharp({ text: { text, font: 'Nunito SemiBold 32', fontfile: FONT_PATH, spacing: 12, rgba: true } })
    .flatten({ background: 'white' })
    .extend({
      top: MARGIN_PIXELS,
      bottom: MARGIN_PIXELS,
      left: MARGIN_PIXELS,
      right: MARGIN_PIXELS,
      background: 'white',
    })
    .jpeg({ quality: 90 })
    .toBuffer();
}
