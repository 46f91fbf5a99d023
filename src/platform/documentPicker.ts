import { stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker, PickedDocument } from '../services/documentPicker';

const COPY_FILE_NAME = 'document';

/** Some Android providers report no size, so the size comes from a copy in the cache. */
async function copyAndMeasure(uri: string): Promise<Omit<PickedDocument, 'name'>> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return { uri: copy.localUri, byteCount: (await stat(copy.localUri)).size };
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // Providers report many MIME types for a CSV file, so a type filter would hide valid files.
      const [{ uri, name, size }] = await pick();
      const file = size === null ? await copyAndMeasure(uri) : { uri, byteCount: size };
      return { ...file, name: name ?? '' };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
