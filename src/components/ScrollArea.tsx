import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './theme';
import { useRefreshControl } from './useRefreshControl';

export interface ScrollAreaProps {
  children: ReactNode;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
}

/** Scrolls a descendant of the enclosing ScrollArea to the top. */
export const ScrollToViewContext = createContext<((view: View) => void) | undefined>(undefined);

/** The scrolling content of a Screen, with its margins. */
export function ScrollArea({ children, onRefresh, scrollRef }: ScrollAreaProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useImperativeHandle(scrollRef, () => scrollViewRef.current!, []);

  const scrollToView = useCallback((view: View) => {
    view.measureLayout(contentRef.current!, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - spacing.md }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
