import type { ReactElement } from 'react';
import { G, Text as SvgText, type TextAnchor } from 'react-native-svg';

import { type ColorName, fonts, useTheme } from '../../../components';

interface DrawingLabelProps {
  x: number;
  y: number;
  text: string;
  color?: ColorName;
  anchor?: TextAnchor;
  /** Keeps the text legible over lines. */
  hasOutline?: boolean;
}

export function DrawingLabel({
  x,
  y,
  text,
  color = 'text',
  anchor = 'start',
  hasOutline = true,
}: DrawingLabelProps): ReactElement {
  const { colors } = useTheme();
  const textProps = { x, y, textAnchor: anchor, fontFamily: fonts.semiBold, fontSize: 12 };
  return (
    <G>
      {hasOutline && (
        <SvgText
          {...textProps}
          fill={colors.surface}
          stroke={colors.surface}
          strokeWidth={3}
          strokeLinejoin="round"
        >
          {text}
        </SvgText>
      )}
      <SvgText {...textProps} fill={colors[color]}>
        {text}
      </SvgText>
    </G>
  );
}
