import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './theme';

interface MetricProps {
  label: string;
  value: string;
  isLarge?: boolean;
  color?: ColorName;
}

export function Metric({ label, value, isLarge = false, color }: MetricProps): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant={isLarge ? 'title' : 'bodyStrong'} color={color}>
        {value}
      </Text>
    </View>
  );
}
