import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Text, TOUCH_TARGET, Touchable } from '../../components';
import type { Schemas } from '../../api/types';
import { useLightningSources } from '../../hooks/monitoring/useMonitoring';
import { useCommand } from '../accounts/useCommand';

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
    <Text variant="caption" color={attributionUrl ? 'primary' : 'textSecondary'}>
      {attribution}
    </Text>
  );
  return attributionUrl ? (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => runCommand({ execute: () => Linking.openURL(attributionUrl) })}
    >
      {text}
    </Touchable>
  ) : (
    text
  );
}

/** For the screens that show strikes without naming their sources. */
export function LightningCredits(): ReactElement {
  const { data } = useLightningSources();
  return (
    <>
      {data?.sources.map((source) => (
        <SourceCredit key={source.name} source={source} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ link: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
