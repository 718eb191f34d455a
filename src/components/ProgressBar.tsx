import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, type Tone, useTheme } from './theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** Clamped to the range 0 to 1. */
  ratio: number;
  tone?: Tone;
}

export function ProgressBar({ label, ratio, tone = 'primary' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme().tones[tone];
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
