import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../utils/text';
import { ScrollToViewContext } from '../ScrollArea';
import { Text } from '../Text';
import { spacing } from '../theme';

export interface FieldTexts {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  isOptional?: boolean;
}

export interface FocusableFieldTexts extends FieldTexts {
  /** Lets a form scroll to an invalid control that takes no keyboard focus. */
  focusRef?: Ref<{ focus: () => void }>;
}

interface FieldFrameProps extends FocusableFieldTexts {
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  isOptional,
  focusRef,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const frameRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(focusRef, () => ({
    focus: () => frameRef.current && scrollToView?.(frameRef.current),
  }));

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <Text variant="label" color="textSecondary">
        {joinDetails([label, isOptional && t('common.fields.optional')])}
      </Text>
      {children}
      {errorMessage ? (
        <Text variant="caption" color="alert" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.xs } });
