import type { ReactElement, ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ScrollToViewContext } from '../ScrollArea';
import { createStyles } from '../theme';

export interface ModalProps {
  isVisible: boolean;
  /** Called for a tap outside, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the modal is gone. iOS cannot present anything else before then. */
  onHidden?: () => void;
  children?: ReactNode;
}

interface ModalLayerProps extends ModalProps {
  position: 'center' | 'bottom';
}

const ANIMATION_DURATION_MS = 180;

export function ModalLayer({
  position,
  isVisible,
  onClose,
  onHidden,
  children,
}: ModalLayerProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      isVisible={isVisible}
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropOpacity={0.55}
      customBackdrop={<View style={styles.backdrop} />}
      onBackButtonPress={onClose}
      onModalWillShow={Keyboard.dismiss}
      // At `onModalHide`, iOS has yet to dismiss the modal, and would dismiss a camera opened then.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* A modal covers the window, so the insets of the screen that opened it do not apply. */}
      <SafeAreaProvider>
        {/* On Android the provider ignores `pointerEvents`, so no tap reaches the backdrop. */}
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <View aria-modal onAccessibilityEscape={onClose} style={[styles.layer, styles[position]]}>
            <ScrollToViewContext value={undefined}>{children}</ScrollToViewContext>
          </View>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
