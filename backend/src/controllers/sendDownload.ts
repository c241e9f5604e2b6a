import type { Response } from 'express';
import { toSafeFileName, type Download } from '../documents/Download';

/** X-File-Name repeats the name, so that the app needs no Content-Disposition parser. */
export function sendDownload(response: Response, download: Download): void {
  const fileName = toSafeFileName(download.fileName);
  response.attachment(fileName).set('X-File-Name', encodeURIComponent(fileName)).send(download.content);
}
