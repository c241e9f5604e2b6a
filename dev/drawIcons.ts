// Regenerates the PNG files in frontend/assets from logo.svg: `npx tsx dev/drawIcons.ts`.
import path from 'node:path';
import sharp from 'sharp';

interface IconSpecification {
  fileName: string;
  sizePx: number;
  logoSizePx: number;
  style: 'opaque' | 'rounded' | 'transparent' | 'silhouette';
}

const ASSETS_DIRECTORY = path.join(__dirname, '../frontend/assets');

const ICONS: IconSpecification[] = [
  // The App Store rejects an icon with an alpha channel.
  { fileName: 'icon.png', sizePx: 1024, logoSizePx: 840, style: 'opaque' },
  // An Android launcher can crop everything outside the central circle of 66/108 of the width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoSizePx: 540, style: 'transparent' },
  // Android requires a notification icon that is white on transparent.
  { fileName: 'notification-icon.png', sizePx: 96, logoSizePx: 96, style: 'silhouette' },
  { fileName: 'splash-icon.png', sizePx: 1024, logoSizePx: 840, style: 'rounded' },
  { fileName: 'favicon.png', sizePx: 96, logoSizePx: 92, style: 'rounded' },
];

function createBackground({ sizePx, style }: IconSpecification): Buffer {
  const content = style === 'rounded' ? '<rect width="100%" height="100%" rx="25%" fill="white"/>' : '';
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">${content}</svg>`);
}

async function drawIcon(icon: IconSpecification): Promise<void> {
  const logo = await sharp(path.join(ASSETS_DIRECTORY, 'logo.svg')).resize(icon.logoSizePx).toBuffer();
  // sharp composites last within a pipeline, so the color operations need a second one.
  const image = sharp(
    await sharp(createBackground(icon))
      .composite([{ input: logo }])
      .toBuffer(),
  );
  if (icon.style === 'opaque') image.flatten({ background: 'white' });
  if (icon.style === 'silhouette') image.linear(0, 255);
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, icon.fileName));
}

void Promise.all(ICONS.map(drawIcon));
