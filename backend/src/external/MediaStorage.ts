import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

/** Files are kept for each company under keys that the server generates. */
export interface MediaStorage {
  /** Resolves once the whole file is on disk. */
  saveFile(companyId: string, key: string, content: Buffer): Promise<void>;
  readFile(companyId: string, key: string): Promise<Buffer>;
  deleteFile(companyId: string, key: string): Promise<void>;
  deleteCompanyFiles(companyId: string): Promise<void>;
}

export function createFileMediaStorage(mediaDirectory: string): MediaStorage {
  const getFilePath = (companyId: string, key: string): string => join(mediaDirectory, companyId, basename(key));

  return {
    async saveFile(companyId, key, content) {
      await mkdir(join(mediaDirectory, companyId), { recursive: true });
      // The rename is atomic, so a crash never leaves a partial file under `key`.
      const temporaryPath = getFilePath(companyId, `${randomUUID()}.tmp`);
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, getFilePath(companyId, key));
    },
    readFile: (companyId, key) => readFile(getFilePath(companyId, key)),
    deleteFile: (companyId, key) => rm(getFilePath(companyId, key), { force: true }),
    deleteCompanyFiles: (companyId) => rm(join(mediaDirectory, companyId), { recursive: true, force: true }),
  };
}
