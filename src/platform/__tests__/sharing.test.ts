import Share from 'react-native-share';
import { sharing } from '../sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('text is shared without treating a cancellation as an error', async () => {
  await sharing.shareText('Raid Hour');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Raid Hour', failOnCancel: false });
});

test('a file is shared with its type', async () => {
  await sharing.shareFile({ uri: 'file:///cache/export.csv', mimeType: 'text/csv' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/export.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
