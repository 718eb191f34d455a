import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { createStyles, spacing, TOUCH_TARGET } from './theme';

interface TabScreenProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

// This component applies the top and side insets, and the tab bar applies the bottom one.
const CONTENT_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The root of a bottom tab: a large title in place of the navigator's header. */
export function TabScreen({ title, accessory, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.header}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {accessory}
      </View>
      <SafeAreaInsetsContext value={CONTENT_INSETS}>
        <View style={styles.content}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: TOUCH_TARGET,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: { flex: 1 },
}));
