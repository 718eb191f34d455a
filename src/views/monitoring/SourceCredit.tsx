import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing, Text, Touchable } from '../../components';
import { useSources } from '../../hooks/monitoring/useMonitoring';
import { useCommand } from '../shared/useCommand';

/** The credit that a source's terms require beside its data. */
export function SourceCredit({
  source: { attribution, attributionUrl },
}: {
  source: Schemas['MonitoringSource'];
}): ReactElement | null {
  const runCommand = useCommand();
  if (!attribution) {
    return null;
  }
  const text = (
    <Text variant="small" style={styles.text} color={attributionUrl ? 'primary' : 'textSecondary'}>
      {attribution}
    </Text>
  );
  return attributionUrl ? (
    <Touchable
      role="link"
      hitSlop={spacing.md}
      onPress={() => runCommand({ execute: () => Linking.openURL(attributionUrl) })}
    >
      {text}
    </Touchable>
  ) : (
    text
  );
}

/** For the screens that show strikes or forecasts without naming their sources. */
export function SourceCredits(): ReactElement | null {
  const sources = useSources().data?.sources.filter(({ attribution }) => attribution) ?? [];
  if (sources.length === 0) {
    return null;
  }
  return (
    <View>
      {sources.map((source) => (
        <SourceCredit key={source.name} source={source} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: spacing.xs } });
