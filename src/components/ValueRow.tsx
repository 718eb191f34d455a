import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { type ColorName, spacing } from './theme';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  /** Pass false inside a padded Card. */
  isPadded?: boolean;
}

/** A label and its value on one line, or on two when they do not fit. */
export function ValueRow({ label, value, color, isPadded = true }: ValueRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, isPadded && styles.padded]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="captionStrong" color={color} style={styles.value} selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  // A value without spaces, such as a key, would otherwise overflow the row.
  value: { maxWidth: '100%' },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
