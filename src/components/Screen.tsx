import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from './Button';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScrollArea, type ScrollAreaProps } from './ScrollArea';
import { createStyles, spacing } from './theme';

interface ScreenProps extends ScrollAreaProps {
  /** The buttons of the bottom bar, which stays above the keyboard. */
  actions?: ReactNode;
  /** Other content of the bottom bar, above `actions`. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without margins and do their own scrolling. */
  isScrollable?: boolean;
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
  const hasBottomBar = Boolean(actions || footer);
  const contentInsets = { ...insets, left: 0, right: 0, bottom: hasBottomBar ? 0 : insets.bottom };

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <KeyboardAvoidingArea>
        <SafeAreaInsetsContext value={contentInsets}>
          {isScrollable ? (
            <ScrollArea onRefresh={onRefresh} scrollRef={scrollRef}>
              {children}
            </ScrollArea>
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
  bottomBar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
