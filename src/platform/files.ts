import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { Files } from '../services/files';
import { convertToPath, convertToUri } from './fileUris';
import { randomIds } from './randomIds';

const PERMANENT_DIRECTORY = `${DocumentDirectoryPath}/screenshots`;

const getFileName = (uri: string) => uri.slice(uri.lastIndexOf('/') + 1);
const getPermanentUri = (fileName: string) => convertToUri(`${PERMANENT_DIRECTORY}/${fileName}`);

async function createPermanentFile(write: (path: string) => Promise<void>): Promise<string> {
  // Decoders detect the format by content, but iOS loads a file without an extension as `.png`.
  const fileName = `${randomIds.generateUuid()}.jpg`;
  await mkdir(PERMANENT_DIRECTORY);
  await write(`${PERMANENT_DIRECTORY}/${fileName}`);
  return getPermanentUri(fileName);
}

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files: Files = {
  readText: uri => readFile(convertToPath(uri), 'utf8'),
  async writeTemporaryText(fileName, text) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    return convertToUri(path);
  },
  deleteFile: uri => unlink(convertToPath(uri)),
  createPermanentCopy: uri => createPermanentFile(path => copyFile(convertToPath(uri), path)),
  writePermanentBlob: blob =>
    createPermanentFile(async path => writeFile(path, await readBase64(blob), 'base64')),
  async listPermanentUris() {
    await mkdir(PERMANENT_DIRECTORY);
    return (await readdir(PERMANENT_DIRECTORY)).map(getPermanentUri);
  },
  resolvePermanentUri: uri => getPermanentUri(getFileName(uri)),
  async createFormPart(uri) {
    const name = getFileName(uri);
    await stat(`${PERMANENT_DIRECTORY}/${name}`);
    // React Native's FormData takes this description in place of a Blob and streams the file.
    return { uri: getPermanentUri(name), name, type: 'image/jpeg' } as unknown as Blob;
  },
};
