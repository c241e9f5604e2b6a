import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { PhotoService } from '../deviceInterfaces';
import { compressPhoto } from './compressPhoto';

declare global {
  interface FormData {
    /** React Native's XMLHttpRequest reads such a part from the file at `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

/** iOS moves the document directory on each app update, so only `fileName` may be persisted. */
function getPhotoFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const expoPhotoService: PhotoService = {
  async pickPhoto() {
    // The system photo picker needs no permission. `Compatible` makes iOS transcode HEIC to JPEG.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return assets?.[0]?.uri ?? null;
  },

  async storePhoto(sourceUri) {
    const file = await compressPhoto(sourceUri);
    // The image manipulator names each file with a UUID.
    await file.move(getPhotoFile(file.name));
    return file.name;
  },

  getPhotoUri(fileName) {
    const file = getPhotoFile(fileName);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  appendPhoto(form, fieldName, uri) {
    const { name, type } = new File(uri);
    // Android fails the request when a file part has no content type.
    form.append(fieldName, { uri, name, type: type || 'application/octet-stream' });
    return Promise.resolve();
  },

  deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
