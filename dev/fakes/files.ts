import { v4 } from 'uuid';
import type { Files } from '../../src/services/files';
import type { Device } from './device';

const PERMANENT_DIRECTORY = 'file:///documents/';

async function convertToDataUri(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const binary = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  return `data:${blob.type};base64,${btoa(binary)}`;
}

/** Reads the device's own files, and the `data:` and `blob:` URIs that the fake pickers return. */
export function createFakeFiles({ getState, setState }: Device): Files {
  const resolveUri = (uri: string) => getState().imageFiles[uri] ?? uri;
  const readBlob = async (uri: string) => (await fetch(resolveUri(uri))).blob();

  function assertFreeSpace(): void {
    if (getState().isStorageFull) {
      throw new Error('The disk is full.');
    }
  }

  async function writePermanentBlob(blob: Blob): Promise<string> {
    assertFreeSpace();
    const uri = `${PERMANENT_DIRECTORY}${v4()}.jpg`;
    const dataUri = await convertToDataUri(blob);
    setState({ imageFiles: { ...getState().imageFiles, [uri]: dataUri } });
    return uri;
  }

  return {
    readText: async uri => getState().textFiles[uri] ?? (await readBlob(uri)).text(),
    async writeTemporaryText(fileName, text) {
      assertFreeSpace();
      const uri = `file:///cache/${fileName}`;
      setState({ textFiles: { ...getState().textFiles, [uri]: text } });
      return uri;
    },
    async deleteFile(uri) {
      const omitFile = (files: Record<string, string>) =>
        Object.fromEntries(Object.entries(files).filter(([fileUri]) => fileUri !== uri));
      const { imageFiles, textFiles } = getState();
      setState({ imageFiles: omitFile(imageFiles), textFiles: omitFile(textFiles) });
    },
    createPermanentCopy: async uri => writePermanentBlob(await readBlob(uri)),
    writePermanentBlob,
    listPermanentUris: async () => Object.keys(getState().imageFiles),
    resolvePermanentUri: resolveUri,
    async createFormPart(uri) {
      if (!(uri in getState().imageFiles)) {
        throw new Error(`The file ${uri} does not exist.`);
      }
      return readBlob(uri);
    },
  };
}
