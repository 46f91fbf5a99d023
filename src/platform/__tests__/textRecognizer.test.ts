import TextRecognition from '@react-native-ml-kit/text-recognition';
import { textRecognizer } from '../textRecognizer';

const recognize = jest.spyOn(TextRecognition, 'recognize');

test.each([
  ['latin', 'Latin'],
  ['japanese', 'Japanese'],
])('the script %s is passed as %s', async (script, expectedScript) => {
  recognize.mockResolvedValue({ text: 'CP 10', blocks: [] });

  await textRecognizer.recognizeText('file:///crop.png', script);

  expect(recognize).toHaveBeenLastCalledWith('file:///crop.png', expectedScript);
});

test.each(['/crop.png', 'https://example.com/crop.png'])('the URI %s is rejected', async uri => {
  await expect(textRecognizer.recognizeText(uri, 'latin')).rejects.toThrow('file://');
});
