import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type SaveOptions } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { expoPhotoService } from './expoPhotoService';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///camera/photo.heic';
const resize = jest.fn();

/** The encoded size is `fullQualityByteCount` times the JPEG quality. */
function mockSourcePhoto({ width = 3024, height = 4032, fullQualityByteCount = 1000 } = {}): void {
  async function saveAsync({ compress = 1, format }: SaveOptions) {
    const file = new File(Paths.cache, `${randomUUID()}.${format}`);
    file.write(new Uint8Array(fullQualityByteCount * compress));
    return { uri: file.uri, width, height };
  }
  const renderAsync = async () => ({ width, height, saveAsync, release: jest.fn() });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockImplementation(jest.fn().mockReturnValue({ resize, renderAsync, release: jest.fn() }));
}

beforeEach(() => mockSourcePhoto());

describe('pickPhoto', () => {
  it('returns the URI of the chosen photo', async () => {
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri: SOURCE_URI, width: 30, height: 40 }] });

    expect(await expoPhotoService.pickPhoto()).toBe(SOURCE_URI);
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotoService.pickPhoto()).toBeNull();
  });
});

describe('storePhoto', () => {
  it('returns the name of a JPEG in the document directory', async () => {
    const fileName = await expoPhotoService.storePhoto(SOURCE_URI);

    expect(fileName).toMatch(/^[\w-]+\.jpeg$/);
    expect(await expoPhotoService.getPhotoUri(fileName)).toBe(`${Paths.document.uri}${fileName}`);
  });

  it('scales a 12-megapixel photo down to 3 megapixels', async () => {
    await expoPhotoService.storePhoto(SOURCE_URI);

    expect(resize.mock.calls).toEqual([[{ width: 1500 }]]);
  });

  it('keeps the resolution of a long, narrow receipt', async () => {
    mockSourcePhoto({ width: 700, height: 4000 });

    await expoPhotoService.storePhoto(SOURCE_URI);

    expect(resize).not.toHaveBeenCalled();
  });

  it.each([
    [700_000, 420_000],
    [1_000_000, 400_000],
    [3_000_000, 600_000],
  ])(
    'lowers the quality of a %i-byte photo until it fits or reaches the minimum',
    async (fullQualityByteCount, expectedByteCount) => {
      mockSourcePhoto({ fullQualityByteCount });

      const fileName = await expoPhotoService.storePhoto(SOURCE_URI);

      expect(new File(Paths.document, fileName).size).toBe(expectedByteCount);
    },
  );
});

describe('deletePhoto', () => {
  it('removes the stored file', async () => {
    const fileName = await expoPhotoService.storePhoto(SOURCE_URI);

    await expoPhotoService.deletePhoto(fileName);

    expect(await expoPhotoService.getPhotoUri(fileName)).toBeNull();
  });

  it('resolves when the file is missing', async () => {
    await expect(expoPhotoService.deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('appendPhoto', () => {
  it('appends a file part with a content type, even when the type is unknown', async () => {
    const form = new FormData();
    const append = jest.spyOn(form, 'append').mockImplementation();

    await expoPhotoService.appendPhoto(form, 'image', 'file:///gallery/photo');

    expect(append).toHaveBeenCalledWith('image', {
      uri: 'file:///gallery/photo',
      name: 'photo',
      type: 'application/octet-stream',
    });
  });
});
