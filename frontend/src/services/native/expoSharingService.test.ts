import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { expoSharingService } from './expoSharingService';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { fileName: 'statement.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([37, 80, 68, 70]) };
const PDF_URI = `${Paths.cache.uri}statement.pdf`;

function mockPrintError(code: string): void {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

it('puts the link in the message, which is the only field that Android shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await expoSharingService.shareLink({ message: 'Your proposal', url: 'https://tally.example.com/p/abc' });

  expect(share).toHaveBeenCalledWith({ message: 'Your proposal\nhttps://tally.example.com/p/abc' });
});

it('shares a file under its name and MIME type', async () => {
  await expoSharingService.shareFile(PDF);

  expect(shareAsync).toHaveBeenCalledWith(PDF_URI, { mimeType: 'application/pdf', dialogTitle: 'statement.pdf' });
});

it('overwrites an earlier file of the same name', async () => {
  await expoSharingService.shareFile({ ...PDF, bytes: new Uint8Array(10) });
  await expoSharingService.shareFile(PDF);

  expect(await new File(PDF_URI).text()).toBe('%PDF');
});

it('replaces path and URI delimiters in the file name', async () => {
  await expoSharingService.shareFile({ ...PDF, fileName: '../Unit#4/5.pdf' });

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}..-Unit-4-5.pdf`, expect.anything());
});

it('prints the PDF from the cache directory', async () => {
  await expoSharingService.printPdf(PDF);

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
});

it('resolves when the user closes the print dialog', async () => {
  mockPrintError('ERR_PRINT_INCOMPLETE');

  await expect(expoSharingService.printPdf(PDF)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  mockPrintError('ERR_PRINTING_JOB_FAILED');

  await expect(expoSharingService.printPdf(PDF)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
