import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { createStyles, spacing } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Stack({ gap = 'md', style, ...viewProps }: StackProps): ReactElement {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', isWrapping, style, ...viewProps }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...viewProps} />
  );
}

interface ColumnsProps {
  children: ReactNode;
  /** In points at the default font size. */
  minColumnWidth?: number;
}

/** Equal columns that wrap on a narrow screen or with a large font. */
export function Columns({ children, minColumnWidth = 140 }: ColumnsProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minColumnWidth * fontScale }];
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (child ? <View style={columnStyle}>{child}</View> : null))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
