import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from './Button';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { createStyles, spacing } from './theme';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  children: ReactNode;
  /** The buttons of the bottom bar, which stays above the keyboard. */
  actions?: ReactNode;
  /** Other content of the bottom bar, above `actions`. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without margins and do their own scrolling. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  actions,
  footer,
  isScrollable = true,
  onRefresh,
  scrollRef,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const hasBottomBar = Boolean(actions || footer);
  const contentInsets = { ...insets, left: 0, right: 0, bottom: hasBottomBar ? 0 : insets.bottom };

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <KeyboardAvoidingArea>
        <SafeAreaInsetsContext value={contentInsets}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: contentInsets.bottom + spacing.xl },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
        </SafeAreaInsetsContext>
        {hasBottomBar && (
          <View style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
            {actions ? <ButtonRow>{actions}</ButtonRow> : null}
          </View>
        )}
      </KeyboardAvoidingArea>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  bottomBar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
