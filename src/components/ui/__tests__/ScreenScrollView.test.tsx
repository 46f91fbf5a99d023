import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { ScreenScrollView } from '../ScreenScrollView';

/** Opens the keyboard for a 44 dp input at `inputTop` in a 300 dp viewport. Returns `scrollTo`. */
function showKeyboard(inputTop) {
  const ref = createRef();
  render(<ScreenScrollView ref={ref} />);
  ref.current.scrollTo.mockClear();
  ref.current.getNativeScrollRef.mockReturnValue({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 44),
  });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return ref.current.scrollTo;
}

test('a focused input below the viewport is scrolled into view', () => {
  expect(showKeyboard(500)).toHaveBeenCalledWith({ y: 276 });
});

test('a focused input that is in view causes no scroll', () => {
  expect(showKeyboard(100)).not.toHaveBeenCalled();
});
