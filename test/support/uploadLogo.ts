import sharp from 'sharp';
import type { TestUser } from './fixtures';

/** Uploads an image of noise, which compresses worse than any real logo. */
export async function uploadLogo(owner: TestUser) {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const image = await sharp({ create: { width: 288, height: 96, channels: 3, noise } })
    .png()
    .toBuffer();
  const form = new FormData();
  form.set('image', new Blob([image], { type: 'image/png' }), 'logo.png');
  return owner.post('/company/logo', form);
}
