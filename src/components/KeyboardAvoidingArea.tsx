import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills its parent and shrinks by the height that the keyboard covers. */
export function KeyboardAvoidingArea({ children }: { children: ReactNode }): ReactElement {
  const containerRef = useRef<View>(null);
  const [windowOffset, setWindowOffset] = useState(0);

  // KeyboardAvoidingView knows only its position in its parent, not the headers and banners above.
  function measureWindowOffset(): void {
    containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y));
  }

  return (
    <View ref={containerRef} onLayout={measureWindowOffset} style={styles.fill}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
