import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { advanceTime } from '../../../__tests__/support/interactions';
import { MOTION_DURATION_MS } from '../../../theme';
import { useSheetPresentation } from '../useSheetPresentation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openSheet(wrapper) {
  return renderHook(
    () => {
      const [isOpen, setIsOpen] = useState(true);
      return { isOpen, isPresented: useSheetPresentation(isOpen, () => setIsOpen(false)) };
    },
    { wrapper },
  );
}

test('a second sheet closes the first and waits while it slides out', () => {
  const first = openSheet();

  const second = openSheet();

  expect(first.result.current).toEqual({ isOpen: false, isPresented: true });
  expect(second.result.current).toEqual({ isOpen: true, isPresented: false });
});

test('a waiting sheet is presented once the first has slid out', async () => {
  openSheet();
  const second = openSheet();

  await advanceTime(MOTION_DURATION_MS);

  expect(second.result.current.isPresented).toBe(true);
});

test('a sheet that unmounts while open does not block the next', () => {
  openSheet().unmount();

  expect(openSheet().result.current.isPresented).toBe(true);
});

test('a sheet closes when its screen loses focus', () => {
  const listeners = {};
  const navigation = { addListener: (type, listener) => void (listeners[type] = listener) };
  const { result } = openSheet(({ children }) => (
    <NavigationContext value={navigation}>{children}</NavigationContext>
  ));

  act(() => listeners.blur());

  expect(result.current.isOpen).toBe(false);
});
