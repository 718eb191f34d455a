import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar, Row, Stack, Text, type Tone, useFormat } from '../../../components';

interface RiskBarProps {
  label: string;
  risk: number;
  /** The risk that fills the bar. */
  fullScale: number;
  tone?: Tone;
}

export function RiskBar({ label, risk, fullScale, tone }: RiskBarProps): ReactElement {
  const { formatScientific } = useFormat();
  return (
    <Stack gap="xs">
      <Row gap="md" style={styles.heading}>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Text variant="captionStrong">{formatScientific(risk)}</Text>
      </Row>
      <ProgressBar label={label} ratio={fullScale > 0 ? risk / fullScale : 0} tone={tone} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-end' },
  label: { flex: 1 },
});
