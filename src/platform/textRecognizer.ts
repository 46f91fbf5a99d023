import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer, TextScript } from '../services/textRecognizer';

const SCRIPTS: Record<TextScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  japanese: TextRecognitionScript.JAPANESE,
};

export const textRecognizer: TextRecognizer = {
  async recognizeText(imageUri, script) {
    // The library downloads an http(s) URL, and cannot load a bare path on iOS.
    if (!imageUri.startsWith('file://')) {
      throw new TypeError('imageUri must be a file:// URI');
    }
    return TextRecognition.recognize(imageUri, SCRIPTS[script]);
  },
};
