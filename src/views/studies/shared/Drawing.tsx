import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../../../components';

interface DrawingProps {
  /** The size of the coordinate system. The drawing scales to the available width. */
  width: number;
  height: number;
  label: string;
  children: ReactNode;
}

export function Drawing({ width, height, label, children }: DrawingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ aspectRatio: width / height, backgroundColor: colors.neutralContainer }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}
