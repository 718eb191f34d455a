import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills its parent and shrinks by the height that the keyboard covers. */
export function KeyboardAvoidingArea({ children }: { children: ReactNode }): ReactElement {
  const containerRef = useRef<View>(null);
  const [windowOffset, setWindowOffset] = useState(0);
  // The keyboard may cover the padding that the content keeps for the home indicator.
  const keyboardOffset = windowOffset - useSafeAreaInsets().bottom;

  // KeyboardAvoidingView knows only its position in its parent, not the headers and banners above.
  function measureWindowOffset(): void {
    containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y));
  }

  return (
    <View ref={containerRef} onLayout={measureWindowOffset} style={styles.fill}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
