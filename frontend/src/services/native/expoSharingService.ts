import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { DownloadedFile, SharingService } from '../deviceInterfaces';

/** The file is left for the system to evict, because on Android the receiving app reads it after the sheet closes. */
function writeCacheFile({ fileName, bytes }: DownloadedFile): string {
  const file = new File(Paths.cache, fileName.replace(/[/\\:*?"<>|#%[\]{}^`]/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** iOS rejects when the user closes the print dialog; Android resolves. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const expoSharingService: SharingService = {
  async shareLink({ message, url }) {
    // Android ignores the `url` field.
    await Share.share({ message: `${message}\n${url}` });
    return 'shared';
  },

  async shareFile(file) {
    await shareAsync(writeCacheFile(file), { mimeType: file.mimeType, dialogTitle: file.fileName });
  },

  async printPdf(file) {
    try {
      await printAsync({ uri: writeCacheFile(file) });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
};
