import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  type ColorName,
  createStyles,
  Icon,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../../components';

const BUBBLE_RADIUS = 20;
const BUBBLE_TAIL_RADIUS = 6;

interface MessageColumnProps {
  isOwn: boolean;
  children: ReactNode;
}

/** Stacks the parts of one message against its sender's side. */
export function MessageColumn({ isOwn, children }: MessageColumnProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.column, isOwn && styles.ownColumn]}>{children}</View>;
}

interface MenuTargetProps {
  onShowMenu?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens a message's menu on a long press, or on a screen reader's double tap. */
export function MenuTarget({ onShowMenu, ...viewProps }: MenuTargetProps): ReactElement {
  const { t } = useTranslation();
  if (!onShowMenu) {
    return <View {...viewProps} />;
  }
  return (
    <Touchable
      accessibilityActions={[{ name: 'activate', label: t('messaging.message.actions') }]}
      onAccessibilityAction={onShowMenu}
      onLongPress={onShowMenu}
      {...viewProps}
    />
  );
}

interface BubbleProps {
  text: string;
  isOwn: boolean;
  onShowMenu?: () => void;
}

export function Bubble({ text, isOwn, onShowMenu }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <MenuTarget
      onShowMenu={onShowMenu}
      style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
    >
      <Text color={isOwn ? 'onPrimary' : 'text'}>{text}</Text>
    </MenuTarget>
  );
}

interface MessageStatusProps {
  text: string;
  icon?: LucideIcon;
  color?: ColorName;
}

export function MessageStatus({
  text,
  icon,
  color = 'textSecondary',
}: MessageStatusProps): ReactElement {
  return (
    <Row gap="xs" style={useStyles().status}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="small" color={color}>
        {text}
      </Text>
    </Row>
  );
}

/** Stands where the content of a removed or hidden message would be. */
export function WithheldBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.withheldBubble]}>
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { width: '86%', maxWidth: 480, alignItems: 'flex-start', gap: spacing.xs },
  ownColumn: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: BUBBLE_RADIUS,
  },
  ownBubble: {
    borderBottomRightRadius: BUBBLE_TAIL_RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  otherBubble: {
    borderBottomLeftRadius: BUBBLE_TAIL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withheldBubble: { borderStyle: 'dashed', borderColor: colors.inputBorder },
  status: { maxWidth: '100%', paddingHorizontal: spacing.xs },
}));
