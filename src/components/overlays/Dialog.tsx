import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ButtonRow } from '../Button';
import { Text } from '../Text';
import { createStyles, radius, spacing } from '../theme';
import { ModalLayer, type ModalProps } from './ModalLayer';

interface DialogProps extends ModalProps {
  title: string;
  message?: string;
  /** Buttons, with the main one last. */
  actions?: ReactNode;
}

export function Dialog({
  title,
  message,
  actions,
  children,
  ...modalProps
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <ModalLayer position="center" {...modalProps}>
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
        </ScrollView>
        {actions ? <ButtonRow>{actions}</ButtonRow> : null}
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    gap: 20,
    width: '90%',
    maxWidth: 420,
    maxHeight: '85%',
    padding: 20,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md },
}));
