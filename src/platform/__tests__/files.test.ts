import { copyFile, readFile, stat } from '@dr.pogodin/react-native-fs';
import { files } from '../files';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/current/Documents',
  copyFile: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
}));

test.each([
  ['file:///cache/my%20scans.csv', '/cache/my scans.csv'],
  ['content://downloads/my%20scans', 'content://downloads/my%20scans'],
])('%s is read as %s', async (uri, expectedPath) => {
  await files.readText(uri);
  expect(readFile).toHaveBeenLastCalledWith(expectedPath, 'utf8');
});

test('a permanent copy is written to the location of the returned URI', async () => {
  const uri = await files.createPermanentCopy('file:///cache/picked.png');
  expect(copyFile).toHaveBeenCalledWith('/cache/picked.png', uri.replace('file://', ''));
});

test('a URI from before an app update resolves to the current directory', () => {
  expect(files.resolvePermanentUri('file:///former/Documents/screenshots/a.jpg')).toBe(
    'file:///current/Documents/screenshots/a.jpg',
  );
});

test('a form part never names a file outside the permanent directory', async () => {
  expect(await files.createFormPart('file:///other/photo.jpg')).toMatchObject({
    uri: 'file:///current/Documents/screenshots/photo.jpg',
  });
});

test('a missing file has no form part', async () => {
  stat.mockRejectedValueOnce(new Error('ENOENT'));
  await expect(files.createFormPart('file:///a.jpg')).rejects.toThrow('ENOENT');
});
