import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, spacing, Text } from '../../../components';

interface FormulaRowProps {
  label: string;
  /** The formula or rule that gives `value`. */
  formula?: string;
  value: string;
}

/** One step of a study's working, for a ListGroup. */
export function FormulaRow({ label, formula, value }: FormulaRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Row gap="md" style={styles.heading}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" selectable style={styles.value}>
          {value}
        </Text>
      </Row>
      {formula ? (
        <Text variant="caption" color="textSecondary">
          {formula}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { alignItems: 'baseline' },
  label: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
