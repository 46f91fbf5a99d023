import { launchImageLibrary } from 'react-native-image-picker';
import { type ImagePicker, limitSelection } from '../services/imagePicker';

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
    return limitSelection(uris, maxCount);
  },
};
