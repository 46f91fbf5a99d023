import { CachesDirectoryPath, copyFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { type ImagePicker, limitSelection } from '../services/imagePicker';
import { convertToPath, convertToUri } from './fileUris';
import { randomIds } from './randomIds';

/**
 * The caller deletes the returned file. The Android module copies only `content:` URIs, and passes
 * on the `file:` URI of the player's own photo if a gallery app replies with one.
 */
async function ensureTemporaryCopy(uri: string): Promise<string> {
  const path = convertToPath(uri);
  if (Platform.OS === 'ios' || path.startsWith(`${CachesDirectoryPath}/`)) {
    return uri;
  }
  const copyPath = `${CachesDirectoryPath}/${randomIds.generateUuid()}.jpg`;
  await copyFile(path, copyPath);
  return convertToUri(copyPath);
}

export const imagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Makes iOS convert HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(`launchImageLibrary failed: ${response.errorCode} ${response.errorMessage}`);
    }
    const uris = (response.assets ?? []).flatMap(({ uri }) => uri ?? []);
    const selection = limitSelection(uris, maxCount);
    return { ...selection, uris: await Promise.all(selection.uris.map(ensureTemporaryCopy)) };
  },
};
