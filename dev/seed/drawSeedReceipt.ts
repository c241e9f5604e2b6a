import type { ImageRegion } from '@finish-tally/backend/external/ReceiptReader';
import sharp from 'sharp';

const WIDTH = 600;
const HEIGHT = 800;
const LINE_HEIGHT = 46;
const FIRST_BASELINE = 280;

export type PrintedLine = [label: string, amountCents: number];

function drawLine([label, amountCents]: PrintedLine, index: number): string {
  const y = FIRST_BASELINE + index * LINE_HEIGHT;
  const amount = (amountCents / 100).toFixed(2);
  return `<text x="115" y="${y}">${label}</text><text x="485" y="${y}" text-anchor="end">${amount}</text>`;
}

/** Draws a receipt that lies on a table. The last of `lines` is the total. No text may contain XML markup. */
export async function drawSeedReceipt(
  vendor: string,
  date: string,
  lines: PrintedLine[],
): Promise<{ image: Buffer; amountRegion: ImageRegion }> {
  const totalBaseline = FIRST_BASELINE + (lines.length - 1) * LINE_HEIGHT;
  const svg = `
    <svg width="${WIDTH}" height="${HEIGHT}" font-family="monospace" font-size="23" fill="#222222">
      <rect width="100%" height="100%" fill="#5a4a3c" />
      <rect x="85" y="90" width="430" height="${totalBaseline + 60}" fill="#fbfaf4" />
      <text x="300" y="165" text-anchor="middle" font-size="27" font-weight="bold">${vendor.toUpperCase()}</text>
      <text x="300" y="205" text-anchor="middle">${date}</text>
      ${lines.map(drawLine).join('')}
      <text x="300" y="${totalBaseline + 90}" text-anchor="middle">THANK YOU</text>
    </svg>`;
  return {
    image: await sharp(Buffer.from(svg.trim())).jpeg().toBuffer(),
    amountRegion: { left: 115 / WIDTH, top: (totalBaseline - 22) / HEIGHT, width: 370 / WIDTH, height: 28 / HEIGHT },
  };
}
