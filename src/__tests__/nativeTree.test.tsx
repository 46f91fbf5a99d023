import { render } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { listNativeTreeProblems } from './support/nativeTree';

test('a number outside Text is a problem', () => {
  render(<View>{0}</View>);

  expect(listNativeTreeProblems()).toEqual([expect.stringContaining('outside Text')]);
});

test('a control inside another control is a problem', () => {
  render(
    <Pressable onPress={() => {}}>
      <Pressable onPress={() => {}} />
    </Pressable>,
  );

  expect(listNativeTreeProblems()).toEqual([expect.stringContaining('in an accessible view')]);
});
