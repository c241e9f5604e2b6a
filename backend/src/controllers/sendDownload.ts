import type { Response } from 'express';
import { toSafeFileName, type Download } from '../documents/Download';


export function sendDownload(response: Response, { fileName, content }: Download): void {
  response.attachment(toSafeFileName(fileName)).send(content);
}
