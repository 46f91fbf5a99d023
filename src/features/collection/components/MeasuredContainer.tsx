import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Renders its children only while it has a height. In a hidden screen without layout every row
 * measures 0, and FlashList would mount all of them.
 */
export function MeasuredContainer({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const viewRef = useRef<View>(null);
  const [hasHeight, setHasHeight] = useState(isFocused);

  // `onLayout` arrives after FlashList has reacted, so losing the focus measures synchronously.
  useLayoutEffect(() => {
    setHasHeight(isFocused || viewRef.current?.getBoundingClientRect?.().height !== 0);
  }, [isFocused]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={styles.container}
      onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}
    >
      {hasHeight && children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
