import type { DownloadedFile, SharingService } from '@finish-tally/frontend/src/services/deviceInterfaces';

/** The browser's PDF viewer reads the URL again when the user saves or prints. */
const OBJECT_URL_LIFETIME_MS = 10 * 60_000;

function createObjectUrl({ bytes, mimeType }: DownloadedFile): string {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return url;
}

function saveFile(file: DownloadedFile): void {
  const link = document.createElement('a');
  link.href = createObjectUrl(file);
  link.download = file.fileName;
  link.click();
}

export const browserSharingService: SharingService = {
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  },

  shareFile(file) {
    saveFile(file);
    return Promise.resolve();
  },

  printPdf(file) {
    const isPopupBlocked = window.open(createObjectUrl(file)) === null;
    if (isPopupBlocked) saveFile(file);
    return Promise.resolve();
  },
};
