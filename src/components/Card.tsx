import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { createStyles, radius, spacing } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** When false, `children` reach the card's edges. */
  isPadded?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  isPadded = true,
  onPress,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  const content = (
    <>
      {title ? (
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
