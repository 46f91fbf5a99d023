import { copyFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createFormat, FormatContext } from '../../i18n/FormatContext';
import { datePicker } from '../datePicker';
import { documentPicker } from '../documentPicker';
import { imagePicker } from '../imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  stat: async () => ({ size: 42 }),
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///cache/document' }],
  pick: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('images past the limit are counted, not returned', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await imagePicker.pickImages(2)).toEqual({ uris: ['a', 'b'], omittedCount: 1 });
});

test('on Android, a photo outside the cache is returned as a copy', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///sdcard/My%20photo.png' }] });

  const { uris } = await imagePicker.pickImages(1);

  expect(uris).toEqual([expect.stringMatching('^file:///cache/')]);
  expect(copyFile).toHaveBeenCalledWith('/sdcard/My photo.png', uris[0].replace('file://', ''));
});

test('on Android, the copy that the library made is returned as it is', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/copy.png' }] });

  expect((await imagePicker.pickImages(1)).uris).toEqual(['file:///cache/copy.png']);
});

test('a cancelled image picker returns no images', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImages(2)).toEqual({ uris: [], omittedCount: 0 });
});

test('an error code of the image picker rejects', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(imagePicker.pickImages(2)).rejects.toThrow('others');
});

test('a cancelled document picker returns null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('a document without a reported size is measured from a copy', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'a.csv', size: null }]);

  expect(await documentPicker.pickDocument()).toEqual({
    uri: 'file:///cache/document',
    name: 'a.csv',
    byteCount: 42,
  });
});

test('the date picker reports the local day', () => {
  const onChange = jest.fn();
  render(
    <FormatContext value={createFormat({ language: 'en', timeZone: 'UTC', uses24HourClock: true })}>
      <datePicker.DateInput
        value="2024-01-01"
        minDate="2016-01-01"
        maxDate="2027-01-01"
        onChange={onChange}
      />
    </FormatContext>,
  );

  fireEvent(screen.root, 'valueChange', {}, new Date(2024, 4, 1, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2024-05-01');
});
