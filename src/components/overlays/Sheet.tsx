import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ButtonRow } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { createStyles, radius, spacing } from '../theme';
import { ModalLayer, type ModalProps } from './ModalLayer';

interface SheetProps extends ModalProps {
  title: string;
  actions?: ReactNode;
  /** When false, the sheet takes its full height and `children` fill it without margins. */
  isScrollable?: boolean;
}

export function Sheet({
  title,
  actions,
  isScrollable = true,
  children,
  ...modalProps
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ModalLayer position="bottom" {...modalProps}>
      <SafeAreaView
        edges={['bottom', 'left', 'right']}
        style={[styles.sheet, !isScrollable && styles.fill]}
      >
        <Row style={styles.header}>
          <Text variant="heading" role="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.actions.close')} onPress={modalProps.onClose} />
        </Row>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {actions ? (
          <View style={styles.actions}>
            <ButtonRow>{actions}</ButtonRow>
          </View>
        ) : null}
      </SafeAreaView>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fill: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
