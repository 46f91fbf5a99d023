import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';
import { spacing } from '../../theme';

/** Leaves space for the message below a field. */
const FIELD_MARGIN = spacing.xxl;

/**
 * The scrolling body of a screen. A tap on a button works while the keyboard is open, and the
 * focused field stays in view: iOS keeps the scroll offset when the keyboard shrinks the viewport.
 */
export function ScreenScrollView({
  ref,
  onLayout,
  onScroll,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scrollRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current!);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current?.getNativeScrollRef();
      if (!scrollView) {
        return;
      }
      // `top` excludes the scroll offset. There is no result for an input outside the scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollView,
        (_left, top, _width, height) => {
          const minOffset = top + height + FIELD_MARGIN - viewportRef.current.height;
          if (viewportRef.current.offset < minOffset) {
            scrollRef.current?.scrollTo({ y: minOffset });
          }
        },
        () => {},
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollRef}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    />
  );
}
