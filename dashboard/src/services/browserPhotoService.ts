import type { PhotoService } from '@finish-tally/frontend/src/services/deviceInterfaces';

// Windows has no MIME type for HEIC, so the extensions are listed too.
const ACCEPTED_TYPES = 'image/jpeg,image/png,image/webp,image/heic,image/heif,.heic,.heif';

/** Cache Storage holds binary data across reloads, outside the 5 MB quota of localStorage. */
function openPhotoCache(): Promise<Cache> {
  return caches.open('photos');
}

function getCacheKey(fileName: string): string {
  return `/photos/${fileName}`;
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

/** Photos keep their original size and format: most browsers cannot decode HEIC, and the server converts them. */
export const browserPhotoService: PhotoService = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = ACCEPTED_TYPES;
      input.hidden = true;

      function handleClose(): void {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? URL.createObjectURL(file) : null);
      }

      input.addEventListener('change', handleClose);
      input.addEventListener('cancel', handleClose);
      // Safari does not reliably fire events on a detached input.
      document.body.append(input);
      input.click();
    }),

  async storePhoto(sourceUri) {
    const fileName = crypto.randomUUID();
    const cache = await openPhotoCache();
    await cache.put(getCacheKey(fileName), new Response(await readBlob(sourceUri)));
    return fileName;
  },

  async getPhotoUri(fileName) {
    const cache = await openPhotoCache();
    const response = await cache.match(getCacheKey(fileName));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async appendPhoto(form, fieldName, uri) {
    form.append(fieldName, await readBlob(uri), 'photo');
  },

  async deletePhoto(fileName) {
    const cache = await openPhotoCache();
    await cache.delete(getCacheKey(fileName));
  },
};
