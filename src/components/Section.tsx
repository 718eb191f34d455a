import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';
import { spacing } from './theme';
import type { Action } from './types';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      )}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

export function Section({ children, ...headerProps }: SectionProps): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <Stack>{children}</Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { paddingVertical: spacing.sm },
  // Keeps a header with an action as tall as one without.
  action: { maxWidth: '100%', marginVertical: -spacing.xs },
});
